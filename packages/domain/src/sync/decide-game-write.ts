import { isTombstone } from "../game/game";
import { isSamePlayerSet, type Player } from "../group/group";
import { canEditGames, type Role } from "../group/rights";
import { LIMITS } from "../limits";
import { failWith, type Outcome, succeedWith } from "../outcome";
import { type GameRecord, type GameWrite, mergeGameWrite } from "./merge-game";
import type { Refusal } from "./refusal";

export interface GameWriteContext {
  role: Role;
  players: readonly Pick<Player, "id">[];
  /** The stored record with the id of the written game. */
  current: GameRecord | undefined;
  openGameId: string | null;
  /** The number of open and closed games in the group. */
  gameCount: number;
  nowMs: number;
}

/** Checks a game write against the group's rules and returns the record to store. */
export function decideGameWrite(
  write: GameWrite,
  context: GameWriteContext,
): Outcome<GameRecord, Refusal> {
  const { game } = write;
  const { current, openGameId } = context;
  if (!canEditGames(context.role)) return failWith({ code: "forbidden" });
  if (game.state === "closed") {
    const playerIds = game.entries.map((entry) => entry.playerId);
    if (!isSamePlayerSet(context.players, playerIds)) {
      return failWith({ code: "player_set_mismatch", field: "game.entries" });
    }
  }

  const record = mergeGameWrite(current, write, context.nowMs);
  if (record.game.state === "open" && openGameId !== null && openGameId !== game.id) {
    return failWith({ code: "game_already_open", field: "game.state" });
  }
  const addsGame = !isTombstone(record.game) && (!current || isTombstone(current.game));
  if (addsGame && context.gameCount >= LIMITS.gamesPerGroup)
    return failWith({ code: "game_limit_reached" });
  if (record.overwritten.length > LIMITS.overwrittenResultsPerGame) {
    return failWith({ code: "overwritten_limit_reached" });
  }
  return succeedWith(record);
}
