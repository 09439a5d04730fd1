import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { useFonts } from "expo-font";

/** Each weight is its own family, because Android cannot select a weight of a loaded font. */
export const FONT_FAMILIES = {
  body: "Montserrat_500Medium",
  strong: "Montserrat_600SemiBold",
  heading: "Montserrat_700Bold",
};

/** Loads the fonts. Text must wait for true, because a phone does not lay it out again. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    Montserrat_500Medium,
    Montserrat_600SemiBold,
    Montserrat_700Bold,
  });
  return isLoaded || error !== null;
}
