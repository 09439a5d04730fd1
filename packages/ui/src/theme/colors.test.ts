import { PLAYER_COLORS } from "@potright/domain";
import { getContrast } from "color2k";
import { describe, expect, test } from "vitest";

import { darkColors, lightColors, TONE_COLORS } from "./colors";

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("in the %s theme", (_theme, colors) => {
  test.each(Object.entries(TONE_COLORS))(
    "%s text has a contrast of 4.5 on every surface",
    (_tone, { foreground, background }) => {
      for (const surface of [background, "background", "surface"]) {
        expect(getContrast(colors[foreground], colors[surface])).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test.each(PLAYER_COLORS)("the player colour $name has a contrast of 3 on a card", ({ hex }) => {
    expect(getContrast(hex, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
