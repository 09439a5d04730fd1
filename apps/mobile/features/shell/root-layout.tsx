import { useSessionState } from "@potright/client";
import { useColors } from "@potright/ui";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

export function RootLayout() {
  const isSignedIn = useSessionState().status === "signedIn";
  const { background, border, surface, text, accent } = useColors();
  const colors = {
    ...DefaultTheme.colors,
    background,
    border,
    card: surface,
    primary: accent,
    text,
  };
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors }}>
      <StatusBar />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
