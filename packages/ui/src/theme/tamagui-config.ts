import { createFont, createTamagui } from "@tamagui/core";

import { darkColors, lightColors } from "./colors";
import { FONT_FAMILIES } from "./fonts";

const size = { body: 15 };

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createFont({ family: FONT_FAMILIES.body, size }),
    strong: createFont({ family: FONT_FAMILIES.strong, size }),
    heading: createFont({ family: FONT_FAMILIES.heading, size }),
  },
  themes: { light: lightColors, dark: darkColors },
  settings: {
    defaultFont: "body",
    disableSSR: true,
    optimizeFor: "first-render",
    styleCompat: "react-native",
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
