import { TamaguiProvider } from "@tamagui/core";
import { createContext, type ReactNode, use } from "react";
import { useColorScheme } from "react-native";

import { KeyboardProvider } from "../layout/keyboard";
import { darkColors, lightColors, type ThemeColors } from "./colors";
import { tamaguiConfig } from "./tamagui-config";

const ColorsContext = createContext(lightColors);

/** Applies the system's light or dark theme and tracks the keyboard. */
export function UiProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === "dark";
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={isDark ? "dark" : "light"}>
      <ColorsContext value={isDark ? darkColors : lightColors}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </ColorsContext>
    </TamaguiProvider>
  );
}

/** Raw colour values, for components that do not resolve Tamagui's theme keys. */
export function useColors(): ThemeColors {
  return use(ColorsContext);
}
