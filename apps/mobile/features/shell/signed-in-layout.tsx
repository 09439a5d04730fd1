import { useSessionState } from "@potright/client";
import { Stack } from "expo-router";

import { CurrentUserContext } from "../account/current-user";
import { SyncListeners } from "../sync/sync-listeners";
import { ImportSelectionProvider } from "../transfer/import-selection";
import { StartLinkHandler } from "../voice/start-link-handler";

export function SignedInLayout() {
  const session = useSessionState();
  if (session.status !== "signedIn") return null;
  return (
    <CurrentUserContext value={session.user}>
      <ImportSelectionProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </ImportSelectionProvider>
      <SyncListeners />
      <StartLinkHandler />
    </CurrentUserContext>
  );
}
