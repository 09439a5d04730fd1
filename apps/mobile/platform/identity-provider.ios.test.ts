import AsyncStorage from "@react-native-async-storage/async-storage";
import { signInAsync } from "expo-apple-authentication";
import { beforeEach, expect, it, vi } from "vitest";

import { createIdentityProvider } from "./identity-provider.ios";

const storedValues = vi.hoisted(() => new Map());
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    getItem: vi.fn(async (key) => storedValues.get(key) ?? null),
    setItem: vi.fn(async (key, value) => storedValues.set(key, value)),
  },
}));
vi.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { FULL_NAME: "FULL_NAME", EMAIL: "EMAIL" },
  signInAsync: vi.fn(),
}));

const FULL_NAME = { givenName: "Ada", familyName: "Lovelace" };

function requestCredential(appleCredential = {}) {
  signInAsync.mockResolvedValue({
    user: "apple-user-1",
    identityToken: "apple-token",
    fullName: { givenName: null, familyName: null },
    ...appleCredential,
  });
  return createIdentityProvider({}).requestCredential("server-nonce");
}

beforeEach(() => {
  storedValues.clear();
  vi.resetAllMocks();
});

it("requests only the name, with the nonce unhashed", async () => {
  await requestCredential();
  expect(signInAsync).toHaveBeenCalledWith({
    nonce: "server-nonce",
    requestedScopes: ["FULL_NAME"],
  });
});

it.each([
  ["the full name", FULL_NAME, "Ada Lovelace"],
  ["the only part given", { givenName: null, familyName: "Lovelace" }, "Lovelace"],
  [
    "the given name if the full name is too long",
    { ...FULL_NAME, familyName: "L".repeat(40) },
    "Ada",
  ],
  ["no name if every part is invalid", { givenName: "A\u0000", familyName: " " }, undefined],
  ["no name if fullName is null", null, undefined],
])("returns the token with %s", async (_description, fullName, displayName) => {
  const credential = await requestCredential({ fullName });
  expect(credential).toEqual({ identityToken: "apple-token", displayName });
});

it("returns the first authorization's name on a later sign-in", async () => {
  await requestCredential({ fullName: FULL_NAME });
  expect((await requestCredential()).displayName).toBe("Ada Lovelace");
});

it("does not return another Apple user's stored name", async () => {
  await requestCredential({ fullName: FULL_NAME });
  expect((await requestCredential({ user: "apple-user-2" })).displayName).toBeUndefined();
});

it("signs in when the name cannot be written", async () => {
  AsyncStorage.setItem.mockRejectedValue(new Error("disk full"));
  expect((await requestCredential({ fullName: FULL_NAME })).displayName).toBe("Ada Lovelace");
});

it("signs in when the name cannot be read", async () => {
  AsyncStorage.getItem.mockRejectedValue(new Error("read failed"));
  expect(await requestCredential()).toEqual({ identityToken: "apple-token" });
});

it("returns null when the user cancels", async () => {
  signInAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));
  expect(await requestCredential()).toBeNull();
});

it("rejects on any other error", async () => {
  signInAsync.mockRejectedValueOnce(new Error("request failed"));
  await expect(requestCredential()).rejects.toThrow("request failed");
});

it("rejects a credential without a token", async () => {
  await expect(requestCredential({ identityToken: null })).rejects.toThrow("identityToken");
});
