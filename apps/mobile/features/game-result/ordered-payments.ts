import {
  type ClosedGame,
  computeGameResult,
  computePayments,
  GUESTS_ID,
  type Payment,
  type Player,
} from "@potright/domain";

/** The game's payments by payer, in the group's order. Null for a flagged game. */
export function getOrderedPayments(players: readonly Player[], game: ClosedGame): Payment[] | null {
  const partyIds = [...players.map((player) => player.id), GUESTS_ID];
  const payments = computePayments(computeGameResult(game));
  return (
    payments &&
    payments.sort((left, right) => partyIds.indexOf(left.payerId) - partyIds.indexOf(right.payerId))
  );
}
