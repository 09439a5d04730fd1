import { parseAmount } from "@potright/domain";

export interface CountRange {
  min: number;
  max: number;
}

/** Parses a typed whole number in any supported script. Returns null when it is not within `range`. */
export function parseCount(text: string, { min, max }: CountRange): number | null {
  const amount = parseAmount(text, "");
  if (!amount.ok) return null;
  const count = amount.value / 100;
  return Number.isInteger(count) && count >= min && count <= max ? count : null;
}
