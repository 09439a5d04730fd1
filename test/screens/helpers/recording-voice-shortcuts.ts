import type { VoiceShortcuts } from "@potright/mobile/services/voice-shortcuts";

export function createRecordingVoiceShortcuts(): jest.Mocked<VoiceShortcuts> {
  return {
    register: jest.fn(async () => {}),
    remove: jest.fn(async () => {}),
    requestPin: jest.fn(async () => true),
  };
}
