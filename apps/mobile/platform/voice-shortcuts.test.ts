import { requireOptionalNativeModule } from "expo";
import { expect, it, vi } from "vitest";

import { createVoiceShortcuts } from "./voice-shortcuts";

vi.mock("expo", () => ({ requireOptionalNativeModule: vi.fn() }));

function createAdapter(nativeModule) {
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  return createVoiceShortcuts();
}

it.each([
  [true, true],
  [undefined, false],
])("passes isUserAction %s to the native module as %s", async (isUserAction, expectedValue) => {
  const register = vi.fn();
  await createAdapter({ register }).register("group-1", "Friday", isUserAction);
  expect(register).toHaveBeenCalledWith("group-1", "Friday", expectedValue);
});

it("forwards remove", async () => {
  const remove = vi.fn();
  await createAdapter({ remove }).remove("group-1");
  expect(remove).toHaveBeenCalledWith("group-1");
});

it("rejects when the native call fails, so that the caller can retry", async () => {
  const register = vi.fn().mockRejectedValue(new Error("rate-limited"));
  await expect(createAdapter({ register }).register("group-1", "Friday")).rejects.toThrow(
    "rate-limited",
  );
});

it("forwards requestPin and its result", async () => {
  const requestPin = vi.fn().mockResolvedValue(false);

  expect(await createAdapter({ requestPin }).requestPin("group-1", "Friday")).toBe(false);
  expect(requestPin).toHaveBeenCalledWith("group-1", "Friday");
});

it("has no requestPin when the native module has none", () => {
  expect(createAdapter({}).requestPin).toBeUndefined();
});

it("resolves without a native module", async () => {
  const voiceShortcuts = createAdapter(null);

  await expect(voiceShortcuts.register("group-1", "Friday")).resolves.toBeUndefined();
  await expect(voiceShortcuts.remove("group-1")).resolves.toBeUndefined();
});
