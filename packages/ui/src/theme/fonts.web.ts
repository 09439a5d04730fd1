import mediumUri from "@fontsource/montserrat/files/montserrat-latin-500-normal.woff2";
import semiBoldUri from "@fontsource/montserrat/files/montserrat-latin-600-normal.woff2";
import boldUri from "@fontsource/montserrat/files/montserrat-latin-700-normal.woff2";
import { FontDisplay, useFonts } from "expo-font";

/** The Latin subset is a sixth of the download. Other characters use the system font. */
export const FONT_FAMILIES = {
  body: "Montserrat500, system-ui, sans-serif",
  strong: "Montserrat600, system-ui, sans-serif",
  heading: "Montserrat700, system-ui, sans-serif",
};

/** Loads the fonts. Always true, because a browser lays text out again when they arrive. */
export function useFontsReady(): boolean {
  useFonts({
    Montserrat500: { uri: mediumUri, display: FontDisplay.SWAP },
    Montserrat600: { uri: semiBoldUri, display: FontDisplay.SWAP },
    Montserrat700: { uri: boldUri, display: FontDisplay.SWAP },
  });
  return true;
}
