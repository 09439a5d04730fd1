import {
  type AmountFormat,
  type Cents,
  type ClosedGame,
  closedGameSchema,
  type GameAmounts,
  LIMITS,
  setWallClock,
  startTimeSchema,
  ZERO_CENTS,
} from "@potright/domain";
import { z } from "zod";

import { type CountRange, parseCount } from "../../lib/count-text";
import type { EntryValues } from "./entry-values";

export const GUEST_COUNT_RANGE: CountRange = { min: 0, max: LIMITS.maxGuestCount };
export const GAMES_PLAYED_RANGE: CountRange = { min: 1, max: LIMITS.maxGamesPlayed };

interface FieldIssue {
  path: string[];
  message: string;
}

/** Parses the fields that the formulas use. An invalid field counts as 0 and is listed in `issues`. */
export function parseEntryAmounts(
  values: EntryValues,
  { parseAmountInput }: AmountFormat,
): { amounts: GameAmounts; issues: FieldIssue[] } {
  const issues: FieldIssue[] = [];
  function parseField(text: string, ...path: string[]): Cents {
    const amount = parseAmountInput(text);
    if (amount.ok) return amount.value;
    issues.push({ path, message: amount.error });
    return ZERO_CENTS;
  }

  const guestCount = parseCount(values.guestCount, GUEST_COUNT_RANGE);
  if (guestCount === null) issues.push({ path: ["guestCount"], message: "guestCountOutOfRange" });

  // Hidden fields keep their text but are not parsed, so they cannot block the save.
  const amounts: GameAmounts = {
    betPerPlayer: parseField(values.betPerPlayer, "betPerPlayer"),
    guestCount: guestCount ?? 0,
    guestRebuy:
      values.hasRebuys && guestCount ? parseField(values.guestRebuy, "guestRebuy") : ZERO_CENTS,
    entries: Object.entries(values.entries).map(([playerId, { absent, gain, rebuy }]) => ({
      playerId,
      absent,
      gain: absent ? ZERO_CENTS : parseField(gain, "entries", playerId, "gain"),
      rebuy:
        absent || !values.hasRebuys ? ZERO_CENTS : parseField(rebuy, "entries", playerId, "rebuy"),
    })),
  };
  return { amounts, issues };
}

/** Validates the form's values and converts them to the game to save. */
export function createEntrySchema(
  gameId: string,
  amountFormat: AmountFormat,
): z.ZodType<ClosedGame, EntryValues> {
  return z
    .custom<EntryValues>()
    .transform((values, context): z.input<typeof closedGameSchema> => {
      const { amounts, issues } = parseEntryAmounts(values, amountFormat);
      const gamesPlayed = parseCount(values.gamesPlayed, GAMES_PLAYED_RANGE);
      if (gamesPlayed === null)
        issues.push({ path: ["gamesPlayed"], message: "gamesPlayedOutOfRange" });
      const startedAt = setWallClock(values.initialStartedAt, `${values.date}T${values.time}`);
      if (!startTimeSchema.safeParse(startedAt).success)
        issues.push({ path: ["date"], message: "dateOutOfRange" });

      for (const issue of issues) context.addIssue({ code: "custom", ...issue });
      if (gamesPlayed === null) return z.NEVER;
      return {
        ...amounts,
        id: gameId,
        state: "closed",
        startedAt,
        durationMin: values.durationMin,
        gamesPlayed,
      };
    })
    .pipe(closedGameSchema);
}
