import { beforeEach, expect, it, vi } from "vitest";

import { createIdentityProvider } from "./identity-provider.android";

const google = vi.hoisted(() => ({
  configure: vi.fn(),
  presentExplicitSignIn: vi.fn(),
  signOut: vi.fn(async () => undefined),
}));
vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("react-native-nitro-google-signin", () => ({ GoogleOneTapSignIn: google }));

const provider = createIdentityProvider({ googleWebClientId: "client-id" });

function mockSuccessResponse(name) {
  google.presentExplicitSignIn.mockResolvedValue({
    type: "success",
    data: { idToken: "google-token", user: { name, givenName: "Ada", email: "ada@example.com" } },
  });
}

beforeEach(() => {
  vi.resetAllMocks();
  mockSuccessResponse("Ada Lovelace");
});

it("returns only the token and the name", async () => {
  expect(await provider.requestCredential("nonce")).toEqual({
    identityToken: "google-token",
    displayName: "Ada Lovelace",
  });
});

it("configures each attempt with its own nonce", async () => {
  await provider.requestCredential("nonce-1");
  await provider.requestCredential("nonce-2");

  expect(google.configure.mock.calls).toEqual([
    [{ webClientId: "client-id", nonce: "nonce-1" }],
    [{ webClientId: "client-id", nonce: "nonce-2" }],
  ]);
});

it("uses the given name when the full name is too long", async () => {
  mockSuccessResponse("A".repeat(41));
  expect((await provider.requestCredential("nonce")).displayName).toBe("Ada");
});

it("clears the library's stored session", async () => {
  await provider.requestCredential("nonce");
  expect(google.signOut).toHaveBeenCalledAfter(google.presentExplicitSignIn);
});

it("signs in when the library's session cannot be cleared", async () => {
  google.signOut.mockRejectedValue(new Error("sign-out failed"));
  expect((await provider.requestCredential("nonce")).identityToken).toBe("google-token");
});

it("returns null when the user cancels", async () => {
  google.presentExplicitSignIn.mockResolvedValue({ type: "cancelled", data: null });
  expect(await provider.requestCredential("nonce")).toBeNull();
});

it("rejects when the phone has no Google account", async () => {
  google.presentExplicitSignIn.mockResolvedValue({ type: "noSavedCredentialFound", data: null });
  await expect(provider.requestCredential("nonce")).rejects.toThrow("noSavedCredentialFound");
});

it("names the missing client id at the sign-in attempt", async () => {
  await expect(createIdentityProvider({}).requestCredential("nonce")).rejects.toThrow(
    "EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID",
  );
});
