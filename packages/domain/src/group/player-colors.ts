/** Each colour has a contrast of at least 3:1 against the light and the dark theme's surfaces. */
export const PLAYER_COLORS = [
  { name: "blue", hex: "#1E7FE0" },
  { name: "red", hex: "#E03E44" },
  { name: "green", hex: "#2A9D4F" },
  { name: "orange", hex: "#E56A0F" },
  { name: "purple", hex: "#A64FE0" },
  { name: "teal", hex: "#0E9C92" },
  { name: "pink", hex: "#E0489E" },
  { name: "gold", hex: "#AE8800" },
  { name: "indigo", hex: "#625FF0" },
  { name: "brown", hex: "#9C6644" },
  { name: "olive", hex: "#647A1E" },
  { name: "slate", hex: "#76849A" },
] as const;

/** Returns the first palette colour among those that `usedColors` contains least often. */
export function pickPlayerColor(usedColors: readonly string[]): string {
  const countUses = (hex: string) => usedColors.filter((used) => used.toUpperCase() === hex).length;
  return PLAYER_COLORS.map((color) => color.hex).reduce((leastUsed, hex) =>
    countUses(hex) < countUses(leastUsed) ? hex : leastUsed,
  );
}
