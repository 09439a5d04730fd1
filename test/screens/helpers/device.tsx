import { randomUUID } from "node:crypto";

import { createMemoryBackend, createMemoryServer } from "@potright/dev/memory-backend";
import { AppRoot } from "@potright/mobile/app-root";
import { act, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createMemoryStorage } from "../../sync/helpers/memory-storage";
import { createRecordingVoiceShortcuts } from "./recording-voice-shortcuts";
import { deliverSystemLink, linkingMock } from "./system-links";

export const OWNER_SUBJECT = "owner";

export type Device = ReturnType<typeof createDevice>;

export function createServer() {
  return createMemoryServer({ getNowMs: () => Date.now(), createId: randomUUID });
}

/** The calls of `subject` from another device. */
export function connectAs(server: ReturnType<typeof createServer>, subject: string) {
  return server.authenticateToken(
    server.createSession({ identityToken: subject, displayName: subject }).token,
  );
}

/** One phone's services. Its storage outlives `launchApp`, and "Sign in" signs in as `subject`. */
export function createDevice(server = createServer(), subject = OWNER_SUBJECT) {
  const storage = createMemoryStorage();
  return {
    server,
    backend: createMemoryBackend(server),
    crashReporter: {
      reportCrash: (error: unknown) => {
        throw error;
      },
    },
    identityProvider: {
      name: "generic",
      requestCredential: async () => ({ identityToken: subject, displayName: subject }),
    },
    storage,
    tokenStore: {
      readToken: () => storage.getItem("token"),
      writeToken: (token: string) => storage.setItem("token", token),
      clearToken: () => storage.removeItem("token"),
    },
    voiceShortcuts: createRecordingVoiceShortcuts(),
  };
}

/** Advances the fake clock and lets promises, effects and navigation finish. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Cold-starts the whole app with the real router, optionally through the link `url`. */
export async function launchApp(device: Device, url?: string): Promise<void> {
  linkingMock.clearInitialURL();
  if (url) deliverSystemLink(url);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url ?? null);
  render(<AppRoot services={device} />);
  await advanceTime();
}

export async function restartApp(device: Device, url?: string): Promise<void> {
  screen.unmount();
  await launchApp(device, url);
}
