import "@expo/metro-runtime";
import { AppRoot } from "@potright/mobile/app-root";
import { createTokenStore } from "@potright/mobile/platform/token-store";
import { createVoiceShortcuts } from "@potright/mobile/platform/voice-shortcuts";
import type { AppServices } from "@potright/mobile/services/app-services";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { createDevBackend } from "./dev-backend";
import { createTestSignIn } from "./test-sign-in";

const { backend, issueIdentityToken } = createDevBackend();
const { identityProvider, TestUserDialog } = createTestSignIn(issueIdentityToken);
const services: AppServices = {
  backend,
  crashReporter: { reportCrash: (error) => console.error(error) },
  identityProvider,
  storage: AsyncStorage,
  tokenStore: createTokenStore(),
  voiceShortcuts: createVoiceShortcuts(),
};

registerRootComponent(() => (
  <AppRoot services={services}>
    <TestUserDialog />
  </AppRoot>
));
