import { computeGameTotals, groupImportSchema } from "@potright/domain";
import { describe, expect, it } from "vitest";

import { createDemoGroup, generateGroup } from ".";

const NOW_MS = Date.parse("2027-03-10T12:00:00Z");

describe("generateGroup", () => {
  const options = { name: "Group", playerCount: 8, gameCount: 600, seed: 3, endMs: NOW_MS };

  it.each([2, 8, 20])("generates valid games that add up for %i players", (playerCount) => {
    const content = generateGroup({ ...options, playerCount });

    expect(groupImportSchema.parse(content)).toEqual(content);
    expect(content.games.filter((game) => computeGameTotals(game).hasError)).toEqual([]);
  });

  it("gives the same group for the same seed", () => {
    expect(generateGroup(options)).toEqual(generateGroup(options));
  });
});

describe("the demo group", () => {
  const { games } = groupImportSchema.parse(createDemoGroup(NOW_MS));

  it.each([
    ["flagged game", (game) => computeGameTotals(game).hasError],
    ["grouped entry", (game) => game.gamesPlayed > 1],
  ])("has exactly one %s", (_description, isMatch) => {
    expect(games.filter(isMatch)).toHaveLength(1);
  });

  it.each([
    ["guests", (game) => game.guestCount > 0],
    ["absences", (game) => game.entries.some((entry) => entry.absent)],
    ["rebuys", (game) => computeGameTotals(game).rebuyTotal > 0],
  ])("has games with and without %s", (_description, isMatch) => {
    expect(new Set(games.map(isMatch))).toEqual(new Set([true, false]));
  });

  it("has only closed games on past Fridays", () => {
    for (const { state, startedAt } of games) {
      expect(state).toBe("closed");
      expect(new Date(startedAt).getDay()).toBe(5);
      expect(Date.parse(startedAt)).toBeLessThan(NOW_MS);
    }
  });
});
