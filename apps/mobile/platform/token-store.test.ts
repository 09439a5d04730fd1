import * as SecureStore from "expo-secure-store";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { createTokenStore } from "./token-store";
import { createTokenStore as createWebTokenStore } from "./token-store.web";

const { keychain, appStorage } = vi.hoisted(() => ({ keychain: new Map(), appStorage: new Map() }));
vi.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY",
  getItemAsync: vi.fn(async (key) => keychain.get(key) ?? null),
  setItemAsync: vi.fn(async (key, value) => keychain.set(key, value)),
  deleteItemAsync: async (key) => keychain.delete(key),
}));
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    getItem: async (key) => appStorage.get(key) ?? null,
    setItem: async (key, value) => appStorage.set(key, value),
  },
}));

const localStorage = {
  getItem: vi.fn((key) => appStorage.get(key) ?? null),
  setItem: (key, value) => appStorage.set(key, value),
  removeItem: (key) => appStorage.delete(key),
};
vi.stubGlobal("window", { localStorage });

beforeEach(() => {
  keychain.clear();
  appStorage.clear();
  vi.resetAllMocks();
});

describe.each([
  ["phone", createTokenStore, SecureStore.getItemAsync],
  ["web", createWebTokenStore, localStorage.getItem],
])("%s token store", (_platform, createStore, readStorageMock) => {
  it("has no token after installation", async () => {
    expect(await createStore().readToken()).toBeNull();
  });

  it("keeps the token across a restart", async () => {
    await createStore().writeToken("token");
    expect(await createStore().readToken()).toBe("token");
  });

  it("clears the token", async () => {
    await createStore().writeToken("token");
    await createStore().clearToken();
    expect(await createStore().readToken()).toBeNull();
  });

  it("rejects while the storage is locked and keeps the token", async () => {
    await createStore().writeToken("token");
    readStorageMock.mockImplementationOnce(() => {
      throw new Error("locked");
    });

    await expect(createStore().readToken()).rejects.toThrow("locked");
    expect(await createStore().readToken()).toBe("token");
  });
});

describe("keychain", () => {
  it("deletes a token left by a previous installation", async () => {
    await createTokenStore().writeToken("token");
    appStorage.clear();

    expect(await createTokenStore().readToken()).toBeNull();
    expect(keychain.size).toBe(0);
  });

  it("stores the token for this device only, readable after the first unlock", async () => {
    await createTokenStore().writeToken("token");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token.v1", "token", {
      keychainAccessible: "AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY",
    });
  });

  it("does not copy the token to AsyncStorage", async () => {
    await createTokenStore().writeToken("secret");
    expect(JSON.stringify([...appStorage])).not.toContain("secret");
  });
});
