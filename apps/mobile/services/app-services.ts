import type { Backend, KeyValueStorage, TokenStore } from "@potright/client";

import { createRequiredContext } from "../lib/required-context";
import type { CrashReporter } from "./crash-reporter";
import type { IdentityProvider } from "./identity-provider";
import type { VoiceShortcuts } from "./voice-shortcuts";

/** Everything that an entry point builds and passes to the app. */
export interface AppServices {
  backend: Backend;
  crashReporter: CrashReporter;
  identityProvider: IdentityProvider;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  voiceShortcuts: VoiceShortcuts;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>("ServicesContext");
