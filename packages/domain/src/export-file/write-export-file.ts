import type { ClosedGame, Game } from "../game/game";
import { sortNewestFirst } from "../game/game-history";
import { computeGameResult } from "../game/game-result";
import type { Cents } from "../money/cents";
import type { VersionedGroup } from "../sync/responses";
import { FILE_FORMAT, SCHEMA_VERSION, toDecimal } from "./file-schema";
import { isReportDue, type ReportProgress } from "./progress";

/** The format has a `createdBy` key, but a file must not hold an account id. */
const ANONYMOUS_CREATOR = "owner";

const OPEN_GAME_FIELDS = {
  durationMin: 0,
  guestCount: 0,
  gamesPlayed: 1,
  betPerPlayer: 0,
  remainder: 0,
  hasError: false,
  entries: [],
};

/** JSON.stringify omits a key whose value is undefined. */
function toOptionalDecimal(amount: Cents): number | undefined {
  return amount === 0 ? undefined : toDecimal(amount);
}

function getClosedGameFields(game: ClosedGame, playerIds: readonly string[]) {
  const { remainder, hasError, entries } = computeGameResult(game);
  entries.sort(
    (left, right) => playerIds.indexOf(left.playerId) - playerIds.indexOf(right.playerId),
  );
  return {
    durationMin: game.durationMin,
    guestCount: game.guestCount,
    gamesPlayed: game.gamesPlayed,
    betPerPlayer: toDecimal(game.betPerPlayer),
    guestRebuy: toOptionalDecimal(game.guestRebuy),
    remainder: toDecimal(remainder),
    hasError,
    entries: entries.map((entry) => ({
      gameId: game.id,
      playerId: entry.playerId,
      absent: entry.absent,
      gain: toDecimal(entry.gain),
      balance: toDecimal(entry.balance),
      rank: entry.rank,
      rebuy: toOptionalDecimal(entry.rebuy),
    })),
  };
}

/** Resolves to the JSON text of the export file. `games` may be in any order. */
export async function writeExportFile(
  group: VersionedGroup,
  games: readonly Game[],
  reportProgress?: ReportProgress,
): Promise<string> {
  await reportProgress?.(0);
  const { id: groupId, createdAt, updatedAt, version } = group;
  const playerIds = group.players.map(({ id }) => id);

  const fileGames = [];
  for (const [index, game] of sortNewestFirst(games).reverse().entries()) {
    if (isReportDue(index)) await reportProgress?.(index / games.length);
    fileGames.push({
      id: game.id,
      groupId,
      state: game.state,
      startedAt: game.startedAt,
      createdBy: ANONYMOUS_CREATOR,
      updatedAt,
      ...(game.state === "open" ? OPEN_GAME_FIELDS : getClosedGameFields(game, playerIds)),
    });
  }

  const text = JSON.stringify({
    format: FILE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    group: { id: groupId, name: group.name, createdAt, updatedAt, version },
    players: group.players.map(({ id, name, color }, order) => ({
      id,
      groupId,
      name,
      color,
      order,
    })),
    games: fileGames,
  });
  // A name may contain U+FFFD. The reader treats an unescaped one as a decoding error.
  return text.replaceAll("\uFFFD", "\\ufffd");
}
