import {
  type Cents,
  type ClosedGame,
  computeGameTotals,
  type GameTotals,
  GUESTS_ID,
  type Payment,
  type Player,
  toCents,
} from "@potright/domain";
import type { TFunction } from "i18next";

import { isolateText } from "../../lib/bidi";
import type { Formats } from "../../lib/formats";
import { getParty } from "../../lib/parties";
import { getOrderedPayments } from "./ordered-payments";
import { getRankingRows } from "./ranking-rows";

export function describePot(
  t: TFunction,
  { formatAmount }: Formats,
  game: { betPerPlayer: Cents; guestCount: number },
  totals: GameTotals,
): string {
  return t(totals.rebuyTotal > 0 ? "games.potWithRebuys" : "games.pot", {
    pot: formatAmount(totals.pot),
    playerCount: totals.presentCount + game.guestCount,
    bet: formatAmount(game.betPerPlayer),
    rebuys: formatAmount(totals.rebuyTotal),
  });
}

export function describeDiscrepancy(
  t: TFunction,
  { formatAmount }: Formats,
  { remainder }: GameTotals,
): string {
  return t("games.offBy", { amount: formatAmount(toCents(Math.abs(remainder))) });
}

export function describePayment(
  t: TFunction,
  players: readonly Player[],
  { payerId, payeeId }: Payment,
): string {
  return t(payerId === GUESTS_ID ? "games.result.guestsPayment" : "games.result.payment", {
    payer: getParty(t, players, payerId).name,
    payee: getParty(t, players, payeeId).name,
  });
}

/** The ranking and the payments as plain text, for a chat message. */
export function describeResult(
  t: TFunction,
  formats: Formats,
  group: { name: string; players: readonly Player[] },
  game: ClosedGame,
): string {
  const { formatAmount, formatDate } = formats;
  const rankingLines = getRankingRows(t, group.players, game).map(
    ({ party, rank, balance }) =>
      `${rank === null ? "" : `${rank}. `}${isolateText(party.name)}: ${formatAmount(balance)}`,
  );
  const paymentLines = getOrderedPayments(group.players, game)?.map(
    (payment) => `${describePayment(t, group.players, payment)}: ${formatAmount(payment.amount)}`,
  );

  const paragraphs = [[`${isolateText(group.name)} · ${formatDate(game.startedAt)}`], rankingLines];
  if (!paymentLines) paragraphs.push([describeDiscrepancy(t, formats, computeGameTotals(game))]);
  else if (paymentLines.length > 0) paragraphs.push([t("games.result.payments"), ...paymentLines]);
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n");
}
