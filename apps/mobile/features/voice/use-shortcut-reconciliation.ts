import { useSessionState } from "@potright/client";
import { useEffect } from "react";

import type { ShortcutRegistry } from "./shortcut-registry";

/** The one place where shortcuts follow renames, deletions, lost rights and sign-out. */
export function useShortcutReconciliation(shortcutRegistry: ShortcutRegistry): void {
  const session = useSessionState();
  useEffect(() => {
    // After an expired session the same user normally signs in again, so the shortcuts stay.
    if (session.status === "signedOut" && !session.isExpired)
      void shortcutRegistry.reconcileGroups([]);
    if (session.status !== "signedIn") return undefined;

    const { engine } = session;
    function reconcileShortcuts() {
      const { groups, status } = engine.getSnapshot();
      if (status.hasLoadedGroups) void shortcutRegistry.reconcileGroups(groups);
    }
    reconcileShortcuts();
    return engine.addSnapshotListener(reconcileShortcuts);
  }, [session, shortcutRegistry]);
}
