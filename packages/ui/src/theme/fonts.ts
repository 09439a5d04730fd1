import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { Platform } from "react-native";

/** Pass to expo-font. Each weight is its own family, because Android cannot select a weight of a loaded font. */
export const FONT_ASSETS = { Montserrat_500Medium, Montserrat_600SemiBold, Montserrat_700Bold };

function getFontFamily(name: keyof typeof FONT_ASSETS): string {
  return Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name;
}

export const FONT_FAMILIES = {
  body: getFontFamily("Montserrat_500Medium"),
  strong: getFontFamily("Montserrat_600SemiBold"),
  heading: getFontFamily("Montserrat_700Bold"),
};
