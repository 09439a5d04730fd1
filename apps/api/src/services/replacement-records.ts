import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import {
  type GameRecord,
  type Group,
  type GroupImport,
  isSamePlayerSet,
  planReplacement,
} from "@potright/domain";

import { unwrapOutcome } from "../refusal-error";

/** An open game is "discarded", so a result that another phone has queued for it still wins. */
const TOMBSTONE_STATE = {
  open: "discarded",
  discarded: "discarded",
  closed: "deleted",
  deleted: "deleted",
} as const;

/** Each record has its own write id, so a client can resend it alone after a database restore. */
export function createImportedRecord(game: GameRecord["game"], nowMs: number): GameRecord {
  return { writeId: randomUUID(), updatedAt: nowMs, game, overwritten: [] };
}

/** States go one way, so the file's open game gets a new id if the stored game has ended. */
function listReusableGameIds(source: GroupImport, storedRecords: readonly GameRecord[]): string[] {
  const openGameId = source.games.find((game) => game.state === "open")?.id;
  return storedRecords
    .filter(({ game }) => game.id !== openGameId || game.state === "open")
    .map(({ game }) => game.id);
}

/** Returns the group and the changed records that make the stored ledger equal to `source`. */
export function planReplacementRecords(
  source: GroupImport,
  stored: { group: Group; records: readonly GameRecord[] },
  nowMs: number,
): { group: Group; records: GameRecord[] } {
  const gameIds = listReusableGameIds(source, stored.records);
  const { group, games } = unwrapOutcome(
    planReplacement(source, { group: stored.group, gameIds }, randomUUID),
  );
  const playerIds = group.players.map((player) => player.id);
  const arePlayersKept = isSamePlayerSet(stored.group.players, playerIds);
  const gamesById = new Map(games.map((game) => [game.id, game]));

  const changedRecords = stored.records.flatMap((current) => {
    const { id, state } = current.game;
    const game = gamesById.get(id) ?? { id, state: TOMBSTONE_STATE[state] };
    // Overwritten results still await a member's decision, unless their players no longer exist.
    const overwritten = arePlayersKept ? current.overwritten : [];
    // An unchanged record keeps its write id, so a queued edit that is based on it still applies.
    if (isDeepStrictEqual({ ...current, game, overwritten }, current)) return [];
    return { ...createImportedRecord(game, Math.max(nowMs, current.updatedAt + 1)), overwritten };
  });
  const storedIds = new Set(stored.records.map(({ game }) => game.id));
  const addedRecords = games
    .filter((game) => !storedIds.has(game.id))
    .map((game) => createImportedRecord(game, nowMs));

  // The stored open game must end before another is inserted.
  return { group, records: [...changedRecords, ...addedRecords] };
}
