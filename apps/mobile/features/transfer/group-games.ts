import type { GroupView } from "@potright/client";
import type { Game } from "@potright/domain";

export function listAllGames({ openGame, closedGames }: GroupView): readonly Game[] {
  return openGame ? [openGame, ...closedGames] : closedGames;
}
