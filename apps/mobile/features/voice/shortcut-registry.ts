import type { KeyValueStorage } from "@potright/client";
import { canEditGames, type Role } from "@potright/domain";
import { z } from "zod";

import { createStore, type Store } from "../../lib/store";
import { readStoredJson } from "../../lib/stored-json";
import type { VoiceShortcuts } from "../../services/voice-shortcuts";

const STORAGE_KEY = "voice-shortcuts:v1";

/** Keyed by group id. `name` is null for a removed shortcut, which returns with its group. */
const registrationsSchema = z.record(
  z.string(),
  z.object({ name: z.string().nullable(), isSuggestionDismissed: z.boolean() }),
);

type Registrations = z.infer<typeof registrationsSchema>;

interface NamedGroup {
  id: string;
  name: string;
}

/** Tracks which groups have a shortcut on this device. No method rejects. */
export interface ShortcutRegistry {
  registrationStore: Store<Registrations>;
  registerGroup: (group: NamedGroup, isUserAction: boolean) => Promise<void>;
  /** Renames, removes or restores shortcuts so that they match the editable `groups`. */
  reconcileGroups: (groups: readonly (NamedGroup & { role: Role })[]) => Promise<void>;
  dismissSuggestion: (groupId: string) => Promise<void>;
}

export function createShortcutRegistry(
  voiceShortcuts: VoiceShortcuts,
  storage: KeyValueStorage,
): ShortcutRegistry {
  const registrationStore = createStore<Registrations>({});
  let queue = readStoredJson(storage, STORAGE_KEY, registrationsSchema).then((stored) =>
    registrationStore.setState(stored ?? {}),
  );

  /** A failed update is not recorded, so the next start or reconciliation repeats it. */
  function enqueueUpdate(
    update: (registrations: Registrations) => Promise<void> | void,
  ): Promise<void> {
    queue = queue
      .then(async () => {
        const registrations = { ...registrationStore.getState() };
        await update(registrations);
        const json = JSON.stringify(registrations);
        if (json === JSON.stringify(registrationStore.getState())) return;
        registrationStore.setState(registrations);
        await storage.setItem(STORAGE_KEY, json);
      })
      .catch(() => undefined);
    return queue;
  }

  async function addRegistration(
    registrations: Registrations,
    { id, name }: NamedGroup,
    isUserAction: boolean,
  ) {
    await voiceShortcuts.register(id, name, isUserAction);
    registrations[id] = { isSuggestionDismissed: false, ...registrations[id], name };
  }

  return {
    registrationStore,
    registerGroup: (group, isUserAction) =>
      enqueueUpdate((registrations) => addRegistration(registrations, group, isUserAction)),
    reconcileGroups: (groups) =>
      enqueueUpdate(async (registrations) => {
        for (const [groupId, registration] of Object.entries(registrations)) {
          const group = groups.find(({ id, role }) => id === groupId && canEditGames(role));
          if (group && group.name !== registration.name) {
            await addRegistration(registrations, group, false);
          } else if (!group && registration.name !== null) {
            await voiceShortcuts.remove(groupId);
            registrations[groupId] = { ...registration, name: null };
          }
        }
      }),
    dismissSuggestion: (groupId) =>
      enqueueUpdate((registrations) => {
        const registration = registrations[groupId];
        if (registration) registrations[groupId] = { ...registration, isSuggestionDismissed: true };
      }),
  };
}
