import { type Backend, createHttpBackend } from "@potright/client";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { z } from "zod";

import { createDemoGroup } from "../demo";
import { createMemoryBackend, createMemoryServer } from "../memory-backend";
import { TEST_USERS } from "../test-users";

export type IssueIdentityToken = (subject: string, nonce: string) => Promise<string>;

interface DevBackend {
  backend: Backend;
  issueIdentityToken: IssueIdentityToken;
}

const tokenResponseSchema = z.object({ identityToken: z.string() });

/** The API runs on the host that served the app, so a phone on the same network finds it too. */
function getApiUrl(): string {
  const appUrl = new URL(
    Platform.OS === "web" ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
  return apiPort ? `http://${appUrl.hostname}:${apiPort}` : appUrl.origin;
}

function createApiBackend(): DevBackend {
  const baseUrl = getApiUrl();
  return {
    backend: createHttpBackend({ baseUrl }),
    async issueIdentityToken(subject, nonce) {
      const response = await fetch(`${baseUrl}/dev/identity-token`, {
        method: "POST",
        body: JSON.stringify({ subject, nonce }),
      });
      return tokenResponseSchema.parse(await response.json()).identityToken;
    },
  };
}

function createSeededMemoryBackend(): DevBackend {
  const server = createMemoryServer({ getNowMs: Date.now, createId: randomUUID });
  server.seedGroup(TEST_USERS[0].subject, createDemoGroup(Date.now()));
  return { backend: createMemoryBackend(server), issueIdentityToken: async (subject) => subject };
}

export function createDevBackend(): DevBackend {
  return process.env.EXPO_PUBLIC_DEV_BACKEND === "memory"
    ? createSeededMemoryBackend()
    : createApiBackend();
}
