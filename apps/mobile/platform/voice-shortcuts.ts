import { requireOptionalNativeModule } from "expo";

import type { VoiceShortcuts } from "../services/voice-shortcuts";

/** Implemented in native/voice-ios (Swift) and modules/voice-shortcuts (Kotlin). */
interface NativeVoiceShortcuts {
  register: (groupId: string, name: string, isUserAction: boolean) => Promise<void>;
  remove: (groupId: string) => Promise<void>;
  requestPin?: (groupId: string, name: string) => Promise<boolean>;
}

/** The web has no native module and no shortcuts, so the calls do nothing there. */
export function createVoiceShortcuts(): VoiceShortcuts {
  const nativeModule = requireOptionalNativeModule<NativeVoiceShortcuts>("VoiceShortcuts");

  return {
    async register(groupId, name, isUserAction = false) {
      await nativeModule?.register(groupId, name, isUserAction);
    },
    async remove(groupId) {
      await nativeModule?.remove(groupId);
    },
    requestPin: nativeModule?.requestPin?.bind(nativeModule),
  };
}
