import { isSubstituteId } from "../export-file/id-resolver";
import { type Group, isSamePlayerSet } from "../group/group";
import { type GroupImport, planReplacement } from "../group/group-import";
import { type Outcome, succeedWith } from "../outcome";
import { type GameRecord, isSameGameContent } from "./merge-game";
import type { Refusal } from "./refusal";

interface StoredLedger {
  group: Group;
  records: readonly GameRecord[];
  /** The file's game ids that belong to other groups. */
  foreignGameIds: ReadonlySet<string>;
}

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

/**
 * Includes the ids that the server lacks: a phone may still send those games, and under a new id
 * each would count twice. States go one way, so an open game cannot reuse the id of an ended one.
 */
function listReusableGameIds(source: GroupImport, stored: StoredLedger): string[] {
  const endedGameIds = new Set(
    stored.records.filter(({ game }) => game.state !== "open").map(({ game }) => game.id),
  );
  return source.games
    .filter(({ id, state }) => state === "closed" || !endedGameIds.has(id))
    .map(({ id }) => id)
    .filter((id) => !stored.foreignGameIds.has(id) && !isSubstituteId(id));
}

/** Returns the group and the changed records that make the stored ledger equal to `source`. */
export function planReplacementRecords(
  source: GroupImport,
  stored: StoredLedger,
  nowMs: number,
  createId: () => string,
): Outcome<{ group: Group; records: GameRecord[] }, Refusal> {
  const reusableGameIds = listReusableGameIds(source, stored);
  const plan = planReplacement(source, { group: stored.group, reusableGameIds }, createId);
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
