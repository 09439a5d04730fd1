import {
  type AmountFormat,
  computeGameResult,
  type GameAmounts,
  type GameResult,
} from "@potright/domain";

import { parseEntryAmounts } from "./entry-schema";
import { type EntryValues, hasTypedGain } from "./entry-values";

/** The game's result for the text typed so far. */
export interface LiveResult {
  amounts: GameAmounts;
  result: GameResult;
  hasInvalidField: boolean;
  /** True once the whole pot is distributed. Until then a blank gain may still be filled in. */
  isComplete: boolean;
}

export function computeLiveResult(values: EntryValues, amountFormat: AmountFormat): LiveResult {
  const { amounts, issues } = parseEntryAmounts(values, amountFormat);
  const result = computeGameResult(amounts);
  return {
    amounts,
    result,
    hasInvalidField: issues.length > 0,
    isComplete: result.remainder === 0 && hasTypedGain(values),
  };
}
