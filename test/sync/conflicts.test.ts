import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { buildClosedGame } from "../api/helpers/builders";
import {
  advanceTime,
  createSharedGroup,
  getOverwrittenGames,
  reconnectPhone,
  removeGame,
  saveResult,
  startGame,
} from "./helpers/scenario";

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** The editor closes a game offline, and the owner closes it later without seeing that result. */
async function closeOneGameTwice() {
  const scenario = await createSharedGroup();
  const { owner, editor } = scenario;
  const id = await startGame(owner);
  await advanceTime();
  editor.backend.setOnline(false);
  const earlierResult = await saveResult(editor, { id, durationMin: 1 });
  await advanceTime();
  const laterResult = await saveResult(owner, { id, durationMin: 2 });
  await reconnectPhone(editor);
  return { ...scenario, earlierResult, laterResult };
}

test("when two offline phones each start a game, the first stays and the second is told", async () => {
  const { owner, editor } = await createSharedGroup();
  owner.backend.setOnline(false);
  editor.backend.setOnline(false);
  const firstGameId = await startGame(owner);
  await startGame(editor);

  await reconnectPhone(owner);
  await reconnectPhone(editor);

  expect(editor.group.openGame.id).toBe(firstGameId);
  expect(editor.noticeTypes).toEqual(["gameAlreadyOpen"]);
});

test("a game that was started and closed offline is accepted while another is open", async () => {
  const { owner, editor } = await createSharedGroup();
  editor.backend.setOnline(false);
  const openGameId = await startGame(owner);
  const result = await saveResult(editor, { id: await startGame(editor) });

  await reconnectPhone(editor);

  expect(owner.group).toMatchObject({ openGame: { id: openGameId }, closedGames: [result] });
  expect(editor.noticeTypes).toEqual([]);
});

test("a double tap starts one game", async () => {
  const { owner, group } = await createSharedGroup();

  const results = await Promise.all([
    owner.engine.startGame(group.id, randomUUID()),
    owner.engine.startGame(group.id, randomUUID()),
  ]);

  expect(results).toEqual([true, false]);
});

test("when two phones close the same game, the later result wins and the other is kept", async () => {
  const { owner, editor, earlierResult, laterResult } = await closeOneGameTwice();

  for (const phone of [owner, editor]) {
    expect(phone.group.closedGames).toEqual([laterResult]);
    expect(getOverwrittenGames(phone)).toEqual([earlierResult]);
  }
});

test("two members who keep the same overwritten result create one game", async () => {
  const { owner, editor, group } = await closeOneGameTwice();
  editor.backend.setOnline(false);

  await owner.engine.keepOverwrittenResult(group.id, owner.group.overwrittenResults[0]);
  await editor.engine.keepOverwrittenResult(group.id, editor.group.overwrittenResults[0]);
  await reconnectPhone(editor);

  const durations = owner.group.closedGames.map(({ durationMin }) => durationMin);
  expect(durations.sort((left, right) => left - right)).toEqual([1, 2]);
  expect(owner.group.overwrittenResults).toEqual([]);
});

test("a dismissed result disappears for every member", async () => {
  const { owner, editor, group, laterResult } = await closeOneGameTwice();

  await editor.engine.dismissOverwrittenResult(group.id, editor.group.overwrittenResults[0]);
  await advanceTime();

  expect(owner.group).toMatchObject({ closedGames: [laterResult], overwrittenResults: [] });
});

test("a result stays when a stale phone discards the game that it saw open", async () => {
  const { owner, editor } = await createSharedGroup();
  const id = await startGame(owner);
  await advanceTime();
  editor.backend.setOnline(false);
  const result = await saveResult(owner, { id });
  await advanceTime();

  await removeGame(editor, id);
  await reconnectPhone(editor);

  expect(editor.group.closedGames).toEqual([result]);
});

test("a clock that is a year fast does not win against later edits", async () => {
  const { owner, editor, group } = await createSharedGroup();
  editor.setClockOffset(YEAR_MS);
  const { id } = await saveResult(editor, { durationMin: 1 });
  await advanceTime();

  const laterResult = buildClosedGame(group, { id, durationMin: 2 });
  await owner.engine.saveGame(group.id, laterResult, null);
  await advanceTime();

  expect(editor.group.closedGames).toEqual([laterResult]);
});

test("a clock that is a year slow does not lose its own correction", async () => {
  const { owner, editor } = await createSharedGroup();
  const { id } = await saveResult(owner, { durationMin: 1 });
  await advanceTime();

  editor.setClockOffset(-YEAR_MS);
  const correction = await saveResult(editor, { id, durationMin: 2 });
  await advanceTime();

  expect(owner.group).toMatchObject({ closedGames: [correction], overwrittenResults: [] });
});

test("a delete beats an earlier edit, whose result is kept", async () => {
  const { owner, editor } = await createSharedGroup();
  const { id } = await saveResult(owner);
  await advanceTime();
  editor.backend.setOnline(false);
  const edit = await saveResult(editor, { id, durationMin: 1 });
  await advanceTime();

  await removeGame(owner, id);
  await reconnectPhone(editor);

  expect(owner.group.closedGames).toEqual([]);
  expect(getOverwrittenGames(owner)).toEqual([edit]);
});

test("an edit beats an earlier delete", async () => {
  const { owner, editor } = await createSharedGroup();
  const { id } = await saveResult(owner);
  await advanceTime();
  editor.backend.setOnline(false);
  await removeGame(owner, id);
  await advanceTime();

  const edit = await saveResult(editor, { id, durationMin: 1 });
  await reconnectPhone(editor);

  expect(owner.group.closedGames).toEqual([edit]);
});

test("a change that arrives while the form is open is kept when the form is saved", async () => {
  const { owner, editor, group } = await createSharedGroup();
  const { id } = await saveResult(owner);
  await advanceTime();
  const baseWriteId = editor.group.getWriteId(id);
  const unseenResult = await saveResult(owner, { id, durationMin: 1 });
  await advanceTime();

  const typedResult = buildClosedGame(group, { id, durationMin: 2 });
  await editor.engine.saveGame(group.id, typedResult, baseWriteId);
  await advanceTime();

  expect(owner.group.closedGames).toEqual([typedResult]);
  expect(getOverwrittenGames(owner)).toEqual([unseenResult]);
});
