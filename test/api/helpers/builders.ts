import { randomUUID } from "node:crypto";

import { generateGroup } from "@potright/dev/demo";
import {
  type ClosedGame,
  type GameWrite,
  type Group,
  type GroupImport,
  normalizeClosedGame,
  type OpenGame,
  toCents,
  ZERO_CENTS,
} from "@potright/domain";

const STARTED_AT = "2026-12-31T21:00:00-08:00";

export function buildGroup(playerNames = ["Ann", "Ben", "Cy"]): Group {
  const players = playerNames.map((name) => ({ id: randomUUID(), name, color: "#1E7FE0" }));
  return { id: randomUUID(), name: "Thursday table", players };
}

export function buildOpenGame(): OpenGame {
  return { id: randomUUID(), state: "open", startedAt: STARTED_AT };
}

/** `gains` are in cents, in the order of `group.players`. A missing gain equals the bet of 500. */
export function buildClosedGame(
  group: Group,
  { gains = [0, 700, 800], ...overrides }: Partial<ClosedGame> & { gains?: number[] } = {},
): ClosedGame {
  return normalizeClosedGame({
    id: randomUUID(),
    state: "closed",
    startedAt: STARTED_AT,
    durationMin: 180,
    guestCount: 0,
    gamesPlayed: 1,
    betPerPlayer: toCents(500),
    guestRebuy: ZERO_CENTS,
    entries: group.players.map((player, index) => ({
      playerId: player.id,
      absent: false,
      gain: toCents(gains[index] ?? 500),
      rebuy: ZERO_CENTS,
    })),
    ...overrides,
  });
}

export function buildGameWrite(
  game: GameWrite["game"],
  overrides: Partial<GameWrite> = {},
): GameWrite {
  return { writeId: randomUUID(), baseWriteId: null, updatedAt: Date.now(), game, ...overrides };
}

export function buildGroupImport(gameCount: number, playerCount = 8): GroupImport {
  return generateGroup({
    name: "Imported",
    playerCount,
    gameCount,
    seed: 1,
    endMs: Date.parse(STARTED_AT),
  });
}
