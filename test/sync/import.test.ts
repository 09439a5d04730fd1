import { expect, test } from "vitest";

import { buildGroupImport, buildClosedGame } from "../api/helpers/builders";
import { dropReply } from "./helpers/intercept-requests";
import {
  advanceTime,
  createBackup,
  createScenario,
  createSharedGroup,
  reconnectPhone,
  saveResult,
} from "./helpers/scenario";

test("a queued game lands after a Replace that keeps the player ids", async () => {
  const { owner, editor, group } = await createSharedGroup();
  editor.backend.setOnline(false);
  const queuedResult = await saveResult(editor);

  await owner.engine.replaceGroup(group.id, { group, games: [buildClosedGame(group)] });
  await reconnectPhone(editor);

  expect(owner.group.closedGames).toHaveLength(2);
  expect(owner.group.closedGames).toContainEqual(queuedResult);
});

test("a queued game goes to Not saved, with its own players, after a Replace that changes the player ids", async () => {
  const { owner, editor, group } = await createSharedGroup();
  editor.backend.setOnline(false);
  const game = await saveResult(editor);

  await owner.engine.replaceGroup(group.id, buildGroupImport(2, group.players.length));
  await reconnectPhone(editor);

  expect(editor.group.closedGames).toHaveLength(2);
  expect(editor.snapshot.rejectedGames).toMatchObject([
    { game, players: group.players, errorCode: "player_set_mismatch" },
  ]);
});

test("a phone that was offline during a Replace does not bring the old games back", async () => {
  const { owner, editor, group } = await createSharedGroup();
  await saveResult(editor);
  await advanceTime();
  editor.backend.setOnline(false);

  await owner.engine.replaceGroup(group.id, { group, games: [] });
  await reconnectPhone(editor);

  expect(editor.group).toMatchObject({ closedGames: [], overwrittenResults: [] });
});

test("a Replace with a file that holds the phone's own unsent game does not duplicate it", async () => {
  const { owner, group } = await createSharedGroup();
  owner.backend.setOnline(false);
  const unsentResult = await saveResult(owner);
  await advanceTime();
  const exportedGames = [...owner.group.closedGames];
  expect(exportedGames).toEqual([unsentResult]);

  owner.backend.setOnline(true);
  await owner.engine.replaceGroup(group.id, { group, games: exportedGames });
  await advanceTime();

  expect(owner.group.closedGames).toEqual([unsentResult]);
});

test("a Replace with a file that holds another phone's unsent game does not duplicate it", async () => {
  const { owner, editor, group } = await createSharedGroup();
  editor.backend.setOnline(false);
  const unsentResult = await saveResult(editor);

  await owner.engine.replaceGroup(group.id, { group, games: [unsentResult] });
  await reconnectPhone(editor);

  expect(owner.group).toMatchObject({ closedGames: [unsentResult], overwrittenResults: [] });
});

test("a Replace that refills a restored server does not duplicate the games that a phone resends", async () => {
  const { server, owner, editor, group } = await createSharedGroup();
  const restoreBackup = createBackup(server);
  owner.backend.setOnline(false);
  const result = await saveResult(editor);
  await advanceTime();
  editor.backend.setOnline(false);
  restoreBackup();
  await reconnectPhone(owner);

  await owner.engine.replaceGroup(group.id, { group, games: [result] });
  await reconnectPhone(editor);

  expect(owner.group).toMatchObject({ closedGames: [result], overwrittenResults: [] });
});

test("an import that is repeated after a lost reply creates one group", async () => {
  const phone = await createScenario().signInPhone("owner");
  const content = buildGroupImport(2);
  phone.backend.interceptOnce("importAsNewGroup", dropReply);
  await expect(phone.engine.importAsNewGroup(content)).rejects.toMatchObject({ code: "offline" });

  const id = await phone.engine.importAsNewGroup(content);
  await advanceTime();

  expect(phone.snapshot.groups).toMatchObject([{ id }]);
});

test("a Replace that is repeated after a lost reply keeps the games saved in between", async () => {
  const { owner, editor, group } = await createSharedGroup();
  const content = { group, games: [] };
  owner.backend.interceptOnce("replaceGroup", dropReply);
  await expect(owner.engine.replaceGroup(group.id, content)).rejects.toMatchObject({
    code: "offline",
  });
  const result = await saveResult(editor);
  await advanceTime();

  await owner.engine.replaceGroup(group.id, content);

  expect(owner.group.closedGames).toEqual([result]);
});
