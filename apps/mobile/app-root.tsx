import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { z } from "zod";

import { AppProviders } from "./features/shell/app-providers";
import { routeContext } from "./route-context";
import type { AppServices } from "./services/app-services";

void preventAutoHideAsync();
// The web app's content security policy forbids the eval with which Zod compiles schemas.
z.config({ jitless: true });

interface AppRootProps {
  services: AppServices;
  /** Rendered next to the router, inside the app's providers. */
  children?: ReactNode;
}

export function AppRoot({ services, children }: AppRootProps) {
  // The router's default is the URL at import time, which still holds Google's identity token.
  const [location] = useState(() =>
    Platform.OS === "web" ? new URL(window.location.href) : undefined,
  );
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} location={location} />
      {children}
    </AppProviders>
  );
}
