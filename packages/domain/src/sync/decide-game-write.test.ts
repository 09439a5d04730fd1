import { expect, test } from "vitest";

import { LIMITS } from "../limits";
import { decideGameWrite } from "./decide-game-write";
import { buildResult, buildWrite, DELETED_GAME, NOW_MS, OPEN_GAME, PLAYERS } from "./test/builders";

/** Returns the refusal's code, or "accepted". */
function getDecision(game, context = {}) {
  const defaults = {
    role: "editor",
    players: PLAYERS,
    openGameId: null,
    gameCount: 0,
    nowMs: NOW_MS,
  };
  const outcome = decideGameWrite(buildWrite("incoming", 20, game), { ...defaults, ...context });
  return outcome.ok ? "accepted" : outcome.error.code;
}

function buildRecord(game, overwritten = []) {
  return { writeId: "stored", updatedAt: 10, game, overwritten };
}

test.each([
  ["owner", "accepted"],
  ["editor", "accepted"],
  ["viewer", "forbidden"],
])("a write by the role %s is %s", (role, decision) => {
  expect(getDecision(OPEN_GAME, { role })).toBe(decision);
});

test("a result for other players is refused", () => {
  expect(getDecision(buildResult(1), { players: [{ id: "ann" }, { id: "cy" }] })).toBe(
    "player_set_mismatch",
  );
});

test("a second open game is refused", () => {
  expect(getDecision(OPEN_GAME, { openGameId: "other" })).toBe("game_already_open");
});

test("a result is accepted while another game is open", () => {
  expect(getDecision(buildResult(1), { openGameId: "other" })).toBe("accepted");
});

test("a late start of a closed game does not conflict with the open game", () => {
  expect(
    getDecision(OPEN_GAME, { openGameId: "other", current: buildRecord(buildResult(1)) }),
  ).toBe("accepted");
});

test.each([
  ["a new game", "game_limit_reached", buildResult(1), undefined],
  ["an edit of a deleted game", "game_limit_reached", buildResult(1), buildRecord(DELETED_GAME)],
  ["closing the open game", "accepted", buildResult(1), buildRecord(OPEN_GAME)],
  ["a delete", "accepted", DELETED_GAME, buildRecord(buildResult(1))],
])("in a full group, %s is %s", (_, decision, game, current) => {
  expect(getDecision(game, { current, gameCount: LIMITS.gamesPerGroup })).toBe(decision);
});

test("a write that would exceed the limit of overwritten results is refused", () => {
  const overwritten = Array.from({ length: LIMITS.overwrittenResultsPerGame }, (_, index) =>
    buildWrite(`lost-${index}`, 1, buildResult(100 + index)),
  );

  expect(getDecision(buildResult(2), { current: buildRecord(buildResult(1), overwritten) })).toBe(
    "overwritten_limit_reached",
  );
});
