import "@expo/metro-runtime";
import { createHttpBackend } from "@potright/client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { AppRoot } from "./app-root";
import { createCrashReporter } from "./platform/crash-reporter";
import { createIdentityProvider } from "./platform/identity-provider";
import { readAppSettings } from "./platform/settings";
import { createTokenStore } from "./platform/token-store";
import { createVoiceShortcuts } from "./platform/voice-shortcuts";
import type { AppServices } from "./services/app-services";

const settings = readAppSettings();
const services: AppServices = {
  crashReporter: createCrashReporter(settings),
  backend: createHttpBackend({ baseUrl: settings.apiUrl }),
  identityProvider: createIdentityProvider(settings),
  storage: AsyncStorage,
  tokenStore: createTokenStore(),
  voiceShortcuts: createVoiceShortcuts(),
};

registerRootComponent(() => <AppRoot services={services} />);
