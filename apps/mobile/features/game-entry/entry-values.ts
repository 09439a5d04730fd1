import {
  type AmountFormat,
  type Cents,
  type ClosedGame,
  computeGameTotals,
  createStartTime,
  type Game,
  getElapsedMinutes,
  getPrefilledBet,
  getWallClock,
  type Player,
} from "@potright/domain";
import { subDays } from "date-fns/subDays";
import { z } from "zod";

export const MAX_PLAUSIBLE_DURATION_MIN = 16 * 60;

const PAST_GAME_START_HOUR = 20;
const PAST_GAME_DURATION_MIN = 180;

/** The entry form's state. Amounts and counts are the text as typed. Stored drafts have this shape. */
export const entryValuesSchema = z.object({
  /** The start time when the form opened. It supplies the UTC offset for `date` and `time`. */
  initialStartedAt: z.string(),
  date: z.string(),
  time: z.string(),
  durationMin: z.number(),
  /** False while `durationMin` is only the time that an open game has been running. */
  isDurationConfirmed: z.boolean(),
  guestCount: z.string(),
  gamesPlayed: z.string(),
  betPerPlayer: z.string(),
  hasRebuys: z.boolean(),
  guestRebuy: z.string(),
  /** Keyed by player id. */
  entries: z.record(
    z.string(),
    z.object({ absent: z.boolean(), gain: z.string(), rebuy: z.string() }),
  ),
});

export type EntryValues = z.infer<typeof entryValuesSchema>;

function splitStartTime(startedAt: string) {
  const [date = "", time = ""] = getWallClock(startedAt).split("T");
  return { initialStartedAt: startedAt, date, time };
}

function convertClosedGame(game: ClosedGame, { formatAmountInput }: AmountFormat): EntryValues {
  const formatUnlessZero = (amount: Cents) => (amount === 0 ? "" : formatAmountInput(amount));
  return {
    ...splitStartTime(game.startedAt),
    durationMin: game.durationMin,
    isDurationConfirmed: true,
    guestCount: String(game.guestCount),
    gamesPlayed: String(game.gamesPlayed),
    betPerPlayer: formatAmountInput(game.betPerPlayer),
    hasRebuys: computeGameTotals(game).rebuyTotal > 0,
    guestRebuy: formatUnlessZero(game.guestRebuy),
    entries: Object.fromEntries(
      game.entries.map(({ playerId, absent, gain, rebuy }) => [
        playerId,
        { absent, gain: formatAmountInput(gain), rebuy: formatUnlessZero(rebuy) },
      ]),
    ),
  };
}

/** The values that the form opens with. `game` is null for a past game, which defaults to last night. */
export function createEntryValues(
  group: { players: readonly Player[]; closedGames: readonly ClosedGame[] },
  game: Game | null,
  amountFormat: AmountFormat,
  nowMs: number,
): EntryValues {
  if (game?.state === "closed") return convertClosedGame(game, amountFormat);
  return {
    ...splitStartTime(
      game?.startedAt ?? createStartTime(subDays(nowMs, 1).setHours(PAST_GAME_START_HOUR, 0, 0, 0)),
    ),
    durationMin: game ? getElapsedMinutes(game.startedAt, nowMs) : PAST_GAME_DURATION_MIN,
    isDurationConfirmed: game === null,
    guestCount: "0",
    gamesPlayed: "1",
    betPerPlayer: amountFormat.formatAmountInput(getPrefilledBet(group.closedGames)),
    hasRebuys: false,
    guestRebuy: "",
    entries: Object.fromEntries(
      group.players.map(({ id }) => [id, { absent: false, gain: "", rebuy: "" }]),
    ),
  };
}

export function hasTypedGain(values: EntryValues): boolean {
  return Object.values(values.entries).some((entry) => entry.gain !== "");
}
