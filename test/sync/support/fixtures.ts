import { randomUUID } from "node:crypto";

import {
  type ClosedGame,
  type Group,
  type GroupImport,
  normalizeClosedGame,
  toCents,
} from "@potright/domain";

export const DAY_MS = 24 * 60 * 60 * 1000;
export const YEAR_MS = 365 * DAY_MS;

export function buildGroup(playerCount = 3, createId = (): string => randomUUID()): Group {
  const players = Array.from({ length: playerCount }, (_, index) => ({
    id: createId(),
    name: `Player ${index + 1}`,
    color: "#1E7FE0",
  }));
  return { id: createId(), name: "Friday poker", players };
}

/** Returns a result that the first player wins. `durationMin` tells results apart in tests. */
export function buildResult(
  { players }: Pick<Group, "players">,
  fields: Partial<ClosedGame> = {},
): ClosedGame {
  return normalizeClosedGame({
    id: randomUUID(),
    state: "closed",
    startedAt: "2027-01-08T20:00:00.000+01:00",
    durationMin: 180,
    guestCount: 0,
    gamesPlayed: 1,
    betPerPlayer: toCents(500),
    guestRebuy: toCents(0),
    entries: players.map(({ id }, index) => ({
      playerId: id,
      absent: false,
      gain: toCents(index === 0 ? 500 * players.length : 0),
      rebuy: toCents(0),
    })),
    ...fields,
  });
}

/** Returns a new group with one game a day from 2000 on. */
export function buildImport(gameCount: number, playerCount = 3): GroupImport {
  const group = buildGroup(playerCount);
  const games = Array.from({ length: gameCount }, (_, index) =>
    buildResult(group, {
      startedAt: new Date(Date.UTC(2000, 0, 1) + index * DAY_MS).toISOString(),
    }),
  );
  return { group, games };
}
