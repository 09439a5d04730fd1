import type { KeyValueStorage } from "@potright/client";
import { z } from "zod";

import { readStoredJson } from "../../lib/stored-json";
import { parseStartLink, type StartLink } from "./start-link";

const STORAGE_KEY = "start-links:v1";
/** A nonce that has dropped out of this many belongs to a link that expired long ago. */
const MAX_SEEN_NONCE_COUNT = 200;

const inboxStateSchema = z.object({
  /** Stored because signing in on the web leaves the page. */
  pendingUrl: z.string().nullable(),
  seenNonces: z.array(z.string()),
});

type InboxState = z.infer<typeof inboxStateSchema>;
/** Must not reject. */
type LinkHandler = (link: StartLink) => Promise<void>;

/** Holds the latest start link until there is a handler, and delivers each nonce at most once. */
export interface StartLinkInbox {
  receiveUrl: (url: string) => void;
  /** Returns the function that removes the handler. */
  setHandler: (handler: LinkHandler) => () => void;
}

export function createStartLinkInbox(storage: KeyValueStorage): StartLinkInbox {
  let state: InboxState = { pendingUrl: null, seenNonces: [] };
  let currentHandler: LinkHandler | null = null;
  let queue = readStoredJson(storage, STORAGE_KEY, inboxStateSchema).then((stored) => {
    state = stored ?? state;
  });

  async function updateState(changes: Partial<InboxState>): Promise<void> {
    state = { ...state, ...changes };
    // If the write fails, a replay is still recognised by the game that has the nonce as its id.
    await storage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(() => undefined);
  }

  async function acceptUrl(url: string): Promise<void> {
    const link = parseStartLink(url);
    const nonce = link?.kind === "start" ? link.invocation?.nonce : undefined;
    if (!link || (nonce && state.seenNonces.includes(nonce))) return;
    const seenNonces = nonce
      ? [...state.seenNonces, nonce].slice(-MAX_SEEN_NONCE_COUNT)
      : state.seenNonces;
    await updateState({ pendingUrl: url, seenNonces });
  }

  async function deliverPendingLink(): Promise<void> {
    const handler = currentHandler;
    const link = state.pendingUrl === null ? null : parseStartLink(state.pendingUrl);
    if (!handler || !link) return;
    await handler(link);
    await updateState({ pendingUrl: null });
  }

  return {
    receiveUrl: (url) => {
      queue = queue.then(() => acceptUrl(url)).then(deliverPendingLink);
    },
    setHandler: (handler) => {
      currentHandler = handler;
      queue = queue.then(deliverPendingLink);
      return () => {
        currentHandler = null;
      };
    },
  };
}
