import { GUESTS_ID, type Player } from "@potright/domain";
import type { TFunction } from "i18next";

const GUESTS_COLOR = "#8C877A";

/** The guests, shaped like a player so that lists and charts can show them alongside. */
export function getGuestsParty(t: TFunction): Player {
  return { id: GUESTS_ID, name: t("common.guests"), color: GUESTS_COLOR };
}

/** `partyId` is a player id or GUESTS_ID. */
export function getParty(t: TFunction, players: readonly Player[], partyId: string): Player {
  return players.find((player) => player.id === partyId) ?? getGuestsParty(t);
}
