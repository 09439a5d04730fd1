import { type Group, isSamePlayerSet } from "../group/group";
import { type GroupImport, planReplacement } from "../group/group-import";
import { type Outcome, succeedWith } from "../outcome";
import { type GameRecord, isSameGameContent } from "./merge-game";
import type { Refusal } from "./refusal";

/** An open game is "discarded", so a result that another phone has queued for it still wins. */
const TOMBSTONE_STATE = {
  open: "discarded",
  discarded: "discarded",
  closed: "deleted",
  deleted: "deleted",
} as const;

/** Each record has its own `writeId`, which becomes the game id if it is kept as a separate game. */
export function createImportedRecord(
  game: GameRecord["game"],
  nowMs: number,
  createId: () => string,
): GameRecord {
  return { writeId: createId(), updatedAt: nowMs, game, overwritten: [] };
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
  createId: () => string,
): Outcome<{ group: Group; records: GameRecord[] }, Refusal> {
  const gameIds = listReusableGameIds(source, stored.records);
  const plan = planReplacement(source, { group: stored.group, gameIds }, createId);
  if (!plan.ok) return plan;
  const { group, games } = plan.value;
  const playerIds = group.players.map((player) => player.id);
  const arePlayersKept = isSamePlayerSet(stored.group.players, playerIds);
  const gamesById = new Map(games.map((game) => [game.id, game]));

  const changedRecords = stored.records.flatMap((current) => {
    const { id, state } = current.game;
    const game = gamesById.get(id) ?? { id, state: TOMBSTONE_STATE[state] };
    // Overwritten results still await a member's decision, unless their players no longer exist.
    const overwritten = arePlayersKept ? current.overwritten : [];
    // An unchanged record keeps its write id, so a queued edit that is based on it still applies.
    const isUnchanged =
      isSameGameContent(game, current.game) && overwritten.length === current.overwritten.length;
    if (isUnchanged) return [];
    const updatedAt = Math.max(nowMs, current.updatedAt + 1);
    return { ...createImportedRecord(game, updatedAt, createId), overwritten };
  });

  const storedIds = new Set(stored.records.map(({ game }) => game.id));
  const addedRecords = games
    .filter((game) => !storedIds.has(game.id))
    .map((game) => createImportedRecord(game, nowMs, createId));
  // The stored open game must end before another is inserted.
  return succeedWith({ group, records: [...changedRecords, ...addedRecords] });
}
