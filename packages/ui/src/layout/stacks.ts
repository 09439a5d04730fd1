import { styled, View } from "@tamagui/core";

import { CARD_RADIUS } from "../theme/metrics";

export const Column = View;

export const Row = styled(View, { flexDirection: "row", alignItems: "center" });

export const Card = styled(View, {
  backgroundColor: "surface",
  borderColor: "border",
  borderRadius: CARD_RADIUS,
  borderWidth: 1,
  padding: 16,
});
