const sharedColors = {
  action: "#0D74CE",
  danger: "#CE2C31",
  navy: "#486284",
  navyRaised: "#384E6B",
  onFill: "#FFFFFF",
  onFillMuted: "#E1E9F4",
};

export const lightColors = {
  ...sharedColors,
  background: "#FBFAF7",
  surface: "#FFFFFF",
  surfaceMuted: "#F1EFE9",
  surfaceRaised: "#FFFFFF",
  border: "#E5E2D9",
  fieldBorder: "#948F81",
  scrim: "rgba(20, 18, 12, 0.5)",
  text: "#1C1A15",
  textMuted: "#666153",
  accent: "#0B68BA",
  accentTint: "#E6F1FC",
  positive: "#1B7446",
  positiveTint: "#E3F4EA",
  negative: "#BD252C",
  negativeTint: "#FCE9E9",
  warning: "#8A5300",
  warningTint: "#FDF0D5",
  medalGold: "#D9A406",
  medalSilver: "#9AA1AB",
  medalBronze: "#B8733B",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...sharedColors,
  background: "#0F0E0B",
  surface: "#1B1A16",
  surfaceMuted: "#282620",
  surfaceRaised: "#423F36",
  border: "#302E27",
  fieldBorder: "#6E695D",
  scrim: "rgba(0, 0, 0, 0.7)",
  text: "#F4F2EC",
  textMuted: "#ABA697",
  accent: "#70B8FF",
  accentTint: "#12283F",
  positive: "#5BD394",
  positiveTint: "#132D20",
  negative: "#FF8A87",
  negativeTint: "#3B1618",
  warning: "#F5BE4F",
  warningTint: "#33260B",
  medalGold: "#F2C230",
  medalSilver: "#C3C9D2",
  medalBronze: "#CD8A52",
};

/** The foreground and background of a tinted badge, notice or banner. */
export const TONE_COLORS = {
  neutral: { foreground: "textMuted", background: "surfaceMuted" },
  accent: { foreground: "accent", background: "accentTint" },
  positive: { foreground: "positive", background: "positiveTint" },
  negative: { foreground: "negative", background: "negativeTint" },
  warning: { foreground: "warning", background: "warningTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
