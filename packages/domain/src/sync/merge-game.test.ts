import { expect, test } from "vitest";

import { mergeGameWrite, removeOverwrittenResult } from "./merge-game";
import {
  buildResult,
  buildWrite,
  DELETED_GAME,
  DISCARDED_GAME,
  NOW_MS,
  OPEN_GAME,
} from "./test/builders";

function mergeWrites(...writes) {
  return writes.reduce((record, write) => mergeGameWrite(record, write, NOW_MS), undefined);
}

function getWriteIds({ writeId, overwritten }) {
  return { current: writeId, overwritten: overwritten.map((result) => result.writeId) };
}

const earlierResult = buildWrite("earlier", 10, buildResult(1));
const laterResult = buildWrite("later", 20, buildResult(2));

test("the later result wins in either order of arrival, and the other is kept", () => {
  const record = mergeWrites(earlierResult, laterResult);

  expect(getWriteIds(record)).toEqual({ current: "later", overwritten: ["earlier"] });
  expect(mergeWrites(laterResult, earlierResult)).toEqual(record);
});

test("equal times are decided by the write id", () => {
  const first = buildWrite("a", 10, buildResult(1));
  const second = buildWrite("b", 10, buildResult(2));

  expect([mergeWrites(first, second).writeId, mergeWrites(second, first).writeId]).toEqual([
    "b",
    "b",
  ]);
});

test("a time in the future is clamped to nowMs", () => {
  expect(mergeWrites(buildWrite("fast", NOW_MS + 1, OPEN_GAME)).updatedAt).toBe(NOW_MS);
});

test("an edit of the current version replaces it, even from a slow clock", () => {
  const correction = buildWrite("correction", 1, buildResult(3), "later");

  expect(getWriteIds(mergeWrites(laterResult, correction))).toEqual({
    current: "correction",
    overwritten: [],
  });
});

test("an edit of an overwritten result replaces that result", () => {
  const correction = buildWrite("correction", 11, buildResult(3), "earlier");

  expect(getWriteIds(mergeWrites(laterResult, earlierResult, correction))).toEqual({
    current: "later",
    overwritten: ["correction"],
  });
});

test.each([
  { winner: DISCARDED_GAME, loser: OPEN_GAME },
  { winner: buildResult(1), loser: OPEN_GAME },
  { winner: buildResult(1), loser: DISCARDED_GAME },
  { winner: DELETED_GAME, loser: OPEN_GAME },
])("state $winner.state beats a later write of state $loser.state", ({ winner, loser }) => {
  expect(mergeWrites(buildWrite("a", 10, winner), buildWrite("b", 20, loser)).game).toEqual(winner);
});

test("a delete keeps a result that its author never saw", () => {
  const record = mergeWrites(earlierResult, buildWrite("delete", 20, DELETED_GAME, "older"));

  expect(getWriteIds(record)).toEqual({ current: "delete", overwritten: ["earlier"] });
});

test.each([
  ["the winner", laterResult.game],
  ["an overwritten result", earlierResult.game],
])("a losing copy of %s is not kept a second time", (_, game) => {
  const record = mergeWrites(earlierResult, laterResult, buildWrite("copy", 5, game));

  expect(getWriteIds(record)).toEqual({ current: "later", overwritten: ["earlier"] });
});

test("repeating a write changes nothing", () => {
  expect(mergeWrites(earlierResult, laterResult, earlierResult, laterResult)).toEqual(
    mergeWrites(earlierResult, laterResult),
  );
});

test("a result is stored in its canonical form", () => {
  const game = buildResult(1);
  const write = buildWrite("a", 10, {
    ...game,
    guestRebuy: 500,
    entries: [...game.entries].reverse(),
  });

  expect(mergeWrites(write).game).toEqual(game);
});

test("removeOverwrittenResult removes only the named result", () => {
  const record = mergeWrites(laterResult, earlierResult, buildWrite("other", 5, buildResult(3)));

  expect(getWriteIds(removeOverwrittenResult(record, "earlier"))).toEqual({
    current: "later",
    overwritten: ["other"],
  });
});
