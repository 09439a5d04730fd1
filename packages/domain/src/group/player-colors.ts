/** Each colour has a contrast of at least 3:1 against the light and the dark theme's surfaces. */
export const PLAYER_COLORS = [
  { name: "blue", hex: "#1675D8" },
  { name: "red", hex: "#DA3239" },
  { name: "green", hex: "#1C8741" },
  { name: "orange", hex: "#EA6A0C" },
  { name: "purple", hex: "#A043DC" },
  { name: "teal", hex: "#00828C" },
  { name: "pink", hex: "#D12E8C" },
  { name: "gold", hex: "#B08A00" },
  { name: "indigo", hex: "#5D58EC" },
  { name: "brown", hex: "#96603E" },
  { name: "olive", hex: "#7D9A10" },
  { name: "slate", hex: "#68768C" },
] as const;

/** Returns the first palette colour among those that `usedColors` contains least often. */
export function pickPlayerColor(usedColors: readonly string[]): string {
  const countUses = (hex: string) => usedColors.filter((used) => used.toUpperCase() === hex).length;
  return PLAYER_COLORS.map((color) => color.hex).reduce((leastUsed, hex) =>
    countUses(hex) < countUses(leastUsed) ? hex : leastUsed,
  );
}
