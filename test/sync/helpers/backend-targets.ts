import { randomUUID } from "node:crypto";

import { type Backend, createHttpBackend } from "@potright/client";
import { createMemoryBackend, createMemoryServer } from "@potright/dev/memory-backend";
import { vi } from "vitest";
import { WebSocket } from "ws";

import { startTestServer } from "../../api/helpers/test-server";

/** Node 20 has no global WebSocket. Unlike the standard one, this library throws unhandled errors. */
class StandardWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on("error", () => {});
  }
}

/** The HTTP backend. Like the memory backend, it accepts a subject as the identity token. */
export function createSubjectHttpBackend(baseUrl: string): Backend {
  vi.stubGlobal("WebSocket", StandardWebSocket);
  const backend = createHttpBackend({ baseUrl });
  return {
    ...backend,
    createSession: async ({ identityToken: subject, displayName }) => {
      const body = JSON.stringify({ subject, nonce: await backend.createNonce() });
      const response = await fetch(`${baseUrl}/dev/identity-token`, { method: "POST", body });
      return backend.createSession({ ...(await response.json()), displayName });
    },
  };
}

export const BACKEND_TARGETS = [
  {
    name: "memory backend",
    startBackend: async () => {
      const server = createMemoryServer({ getNowMs: Date.now, createId: randomUUID });
      return { backend: createMemoryBackend(server), stopBackend: async () => {} };
    },
  },
  {
    name: "HTTP backend",
    startBackend: async () => {
      const server = await startTestServer();
      return { backend: createSubjectHttpBackend(server.url), stopBackend: () => server.stop() };
    },
  },
];
