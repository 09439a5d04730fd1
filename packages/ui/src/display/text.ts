import { styled, Text as TamaguiText } from "@tamagui/core";

export const Text = styled(TamaguiText, {
  color: "text",
  fontFamily: "body",
  fontSize: 15,
  lineHeight: 1.4,
  // Lets a browser break a long word instead of overflowing, as phones do.
  maxWidth: "100%",
  minWidth: 0,
  // Keeps a right-to-left name next to its chip.
  textAlign: "left",
  variants: {
    variant: {
      pageTitle: { fontFamily: "heading", fontSize: 30, lineHeight: 1.2 },
      heading: { fontFamily: "heading", fontSize: 18, lineHeight: 1.25 },
      figure: { fontFamily: "heading", fontSize: 20, lineHeight: 1.25 },
      rowTitle: { fontFamily: "strong", fontSize: 16, lineHeight: 1.3 },
      strong: { fontFamily: "strong", fontSize: 15, lineHeight: 1.3 },
      label: { fontFamily: "strong", fontSize: 13, lineHeight: 1.35 },
      caption: { fontSize: 13, lineHeight: 1.4 },
    },
    tabular: { true: { fontVariant: ["tabular-nums"] } },
  } as const,
});
