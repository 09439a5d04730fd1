import { sortNewestFirst } from "@potright/domain";
import { expect, test, vi } from "vitest";

import {
  advanceTime,
  createSharedGroup,
  reconnectPhone,
  saveResult,
  startGame,
} from "./helpers/scenario";

test("pulls and polls that change nothing call no listener and write nothing", async () => {
  const { owner, group } = await createSharedGroup();
  await saveResult(owner);
  await advanceTime();
  const listener = vi.fn();
  const setItem = vi.spyOn(owner.storage, "setItem");
  owner.engine.addSnapshotListener(listener);

  owner.engine.watchGroupList();
  owner.backend.pushEvent(group.id, "game.changed");
  await advanceTime(60_000);

  expect(listener).not.toHaveBeenCalled();
  expect(setItem).not.toHaveBeenCalled();
});

test("a status change keeps the identity of the groups", async () => {
  const { owner } = await createSharedGroup();
  const { groups } = owner.snapshot;

  owner.engine.reportNetworkState(false);

  expect(owner.snapshot.groups).toBe(groups);
});

test("games and players keep their identity when pending writes become confirmed", async () => {
  const { owner, group } = await createSharedGroup();
  owner.backend.setOnline(false);
  await saveResult(owner, { id: await startGame(owner) });
  await startGame(owner);
  await owner.engine.editGroup(group.id, { players: [{ id: group.players[0].id, name: "Ada" }] });
  const { closedGames, openGame, players } = owner.group;

  await reconnectPhone(owner);

  expect(owner.snapshot.status.pendingWriteCount).toBe(0);
  expect(owner.group.closedGames).toBe(closedGames);
  expect(owner.group.openGame).toBe(openGame);
  expect(owner.group.players).toBe(players);
});

test("another member's game leaves the identity of the other games unchanged", async () => {
  const { owner, editor } = await createSharedGroup();
  await saveResult(owner, { startedAt: "2026-01-01T20:00:00Z" });
  const [olderGame] = owner.group.closedGames;

  await saveResult(editor);
  await advanceTime();

  expect(owner.group.closedGames[1]).toBe(olderGame);
});

test("past games and changed dates are inserted in the order of a full sort", async () => {
  const { owner, editor } = await createSharedGroup();
  const games = [];
  for (const year of [2024, 2020, 2026, 2022, 2022]) {
    games.push(await saveResult(owner, { startedAt: `${year}-01-01T20:00:00Z` }));
    await advanceTime();
  }

  games[1] = await saveResult(owner, { id: games[1].id, startedAt: "2025-01-01T20:00:00Z" });
  expect(owner.group.closedGames).toEqual(sortNewestFirst(games));

  await advanceTime();
  expect(editor.group.closedGames).toEqual(sortNewestFirst(games));
});
