import type { FileProblem } from "@potright/domain";
import type { TFunction } from "i18next";

import { isolateText } from "../../lib/bidi";
import type { Formats } from "../../lib/formats";

/** Returns the line under "File not valid", such as: Game 3 (8 Jan 2027), Ann: “gain” is below 0. */
export function describeProblem(
  t: TFunction,
  { formatShortDate }: Formats,
  { cause, field, game, playerName, playerIndex }: FileProblem,
): string {
  const locationParts: string[] = [];
  if (game?.startedAt) {
    const date = formatShortDate(game.startedAt);
    locationParts.push(t("transfer.problem.datedGame", { position: game.index + 1, date }));
  } else if (game) {
    locationParts.push(t("transfer.problem.game", { position: game.index + 1 }));
  }
  if (playerName) {
    locationParts.push(isolateText(playerName));
  } else if (playerIndex !== undefined) {
    locationParts.push(t("groups.editor.player", { position: playerIndex + 1 }));
  }

  const causeText = t(`transfer.problem.causes.${cause}`, { field });
  if (locationParts.length === 0) return causeText;
  return t("transfer.problem.located", { location: locationParts.join(", "), cause: causeText });
}
