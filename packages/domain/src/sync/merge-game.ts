import { z } from "zod";

import {
  type ClosedGame,
  closedGameSchema,
  type Game,
  openGameSchema,
  type Tombstone,
  tombstoneSchema,
} from "../game/game";
import { isSameResult, normalizeClosedGame } from "../game/normalize-game";
import { compareIds, idSchema } from "../id";

export const gameWriteSchema = z.object({
  writeId: idSchema,
  /** The `writeId` of the version that the user was looking at, or null for a new game. */
  baseWriteId: idSchema.nullable(),
  /** Epoch milliseconds by the writer's clock. */
  updatedAt: z.int().min(0),
  game: z.discriminatedUnion("state", [openGameSchema, closedGameSchema, tombstoneSchema]),
});

export type GameWrite = z.infer<typeof gameWriteSchema>;

interface GameVersion<Content = Game | Tombstone> {
  writeId: string;
  updatedAt: number;
  game: Content;
}

/** A closed result that lost to a write whose author never saw it. */
export type OverwrittenResult = GameVersion<ClosedGame>;

/** The stored state of one game id: its current version and the results that lost to it. */
export interface GameRecord extends GameVersion {
  overwritten: OverwrittenResult[];
}

/** A version with a higher precedence wins regardless of `updatedAt`. */
const STATE_PRECEDENCE = { open: 0, discarded: 1, closed: 2, deleted: 2 } as const;

function compareVersions(left: GameVersion, right: GameVersion): number {
  return (
    STATE_PRECEDENCE[left.game.state] - STATE_PRECEDENCE[right.game.state] ||
    left.updatedAt - right.updatedAt ||
    compareIds(left.writeId, right.writeId)
  );
}

export function isSameGameContent(left: Game | Tombstone, right: Game | Tombstone): boolean {
  if (left.state === "closed" && right.state === "closed") return isSameResult(left, right);
  if (left.state === "open" && right.state === "open") return left.startedAt === right.startedAt;
  return left.state === right.state;
}

/**
 * Applies last-writer-wins to one game. The server calls it to commit a write, and the client to
 * overlay a pending write on confirmed data.
 */
export function mergeGameWrite(
  current: GameRecord | undefined,
  write: GameWrite,
  nowMs: number,
): GameRecord {
  const incoming: GameVersion = {
    writeId: write.writeId,
    updatedAt: Math.min(write.updatedAt, nowMs),
    game: write.game.state === "closed" ? normalizeClosedGame(write.game) : write.game,
  };
  if (!current) return { ...incoming, overwritten: [] };
  if ([current, ...current.overwritten].some(({ writeId }) => writeId === write.writeId))
    return current;

  const isBasedOnCurrent = write.baseWriteId === current.writeId;
  if (isBasedOnCurrent) incoming.updatedAt = Math.max(incoming.updatedAt, current.updatedAt + 1);

  const isIncomingWinner = compareVersions(incoming, current) > 0;
  const [winner, loser] = isIncomingWinner ? [incoming, current] : [current, incoming];

  // The author of `write` knowingly replaced its base version, even if that version had lost.
  const overwritten = current.overwritten.filter(({ writeId }) => writeId !== write.baseWriteId);
  const wasLoserSeen = isIncomingWinner && isBasedOnCurrent;
  if (loser.game.state === "closed" && !wasLoserSeen) {
    const isDuplicate = [winner, ...overwritten].some(({ game }) =>
      isSameGameContent(game, loser.game),
    );
    if (!isDuplicate) {
      overwritten.push({ writeId: loser.writeId, updatedAt: loser.updatedAt, game: loser.game });
    }
  }
  return { writeId: winner.writeId, updatedAt: winner.updatedAt, game: winner.game, overwritten };
}

export function removeOverwrittenResult(
  record: GameRecord,
  overwrittenWriteId: string,
): GameRecord {
  return {
    ...record,
    overwritten: record.overwritten.filter(({ writeId }) => writeId !== overwrittenWriteId),
  };
}
