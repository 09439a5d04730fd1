import { UnsecuredJWT } from "jose";
import { beforeEach, expect, it, vi } from "vitest";

import { createIdentityProvider } from "./identity-provider";

vi.mock("react-native", () => ({ Platform: { OS: "web" } }));
vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

const ORIGIN = "https://potright.example";
const sessionValues = new Map();

/** Simulates a page load in one browser tab. sessionStorage persists between loads. */
function loadPage(path, settings = { googleWebClientId: "client-id" }) {
  const location = new URL(path, ORIGIN);
  const setLocation = (url) => {
    location.href = new URL(url, ORIGIN).href;
  };
  const window = Object.assign(new EventTarget(), {
    location: Object.assign(location, { assign: setLocation }),
    history: { replaceState: (_state, _title, url) => setLocation(url) },
    sessionStorage: {
      getItem: (key) => sessionValues.get(key) ?? null,
      setItem: (key, value) => sessionValues.set(key, value),
      removeItem: (key) => sessionValues.delete(key),
    },
  });
  vi.stubGlobal("window", window);
  return { window, location, provider: createIdentityProvider(settings) };
}

function startSignIn() {
  const { window, location, provider } = loadPage("/sign-in");
  const credentialPromise = provider.requestCredential("server-nonce");
  return { window, location, credentialPromise, state: location.searchParams.get("state") };
}

beforeEach(() => sessionValues.clear());

it("redirects to Google with the nonce and without the email scope", () => {
  const { location } = startSignIn();

  expect(location.origin + location.pathname).toBe("https://accounts.google.com/o/oauth2/v2/auth");
  expect(Object.fromEntries(location.searchParams)).toEqual({
    client_id: "client-id",
    redirect_uri: `${ORIGIN}/`,
    response_type: "id_token",
    scope: "openid profile",
    prompt: "select_account",
    nonce: "server-nonce",
    state: expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

it("returns null when the user navigates back", async () => {
  const { window, credentialPromise } = startSignIn();
  window.dispatchEvent(new Event("pageshow"));
  expect(await credentialPromise).toBeNull();
});

it("returns the redirect's token once", () => {
  const { provider } = loadPage(`/#state=${startSignIn().state}&id_token=google-token`);

  expect(provider.takeRedirectCredential()).toEqual({ identityToken: "google-token" });
  expect(provider.takeRedirectCredential()).toBeNull();
});

it.each([
  [{ name: "Zoë Müller", given_name: "Zoë" }, "Zoë Müller"],
  [{ name: "Z".repeat(41), given_name: "Zoë" }, "Zoë"],
  [{}, undefined],
])("reads the claims %j as the display name %j", (claims, displayName) => {
  const identityToken = new UnsecuredJWT(claims).encode();
  const { provider } = loadPage(`/#state=${startSignIn().state}&id_token=${identityToken}`);

  expect(provider.takeRedirectCredential()).toEqual({ identityToken, displayName });
});

it.each(["id_token=google-token", "error=access_denied"])("removes %s from the URL", (response) => {
  const { location } = loadPage(`/#state=${startSignIn().state}&${response}`);
  expect(location.href).toBe(`${ORIGIN}/`);
});

it("keeps an unrelated fragment", () => {
  expect(loadPage("/account#privacy").location.hash).toBe("#privacy");
});

it("rejects a response with a different state", () => {
  startSignIn();
  expect(loadPage("/#state=other&id_token=token").provider.takeRedirectCredential()).toBeNull();
});

it("rejects a response when no sign-in was started", () => {
  expect(loadPage("/#id_token=token").provider.takeRedirectCredential()).toBeNull();
});

it("rejects a replayed response", () => {
  const responsePath = `/#state=${startSignIn().state}&id_token=google-token`;
  loadPage(responsePath);
  expect(loadPage(responsePath).provider.takeRedirectCredential()).toBeNull();
});

it("fails only at the sign-in attempt without a client id", async () => {
  const { provider } = loadPage("/", {});
  await expect(provider.requestCredential("nonce")).rejects.toThrow(
    "EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID",
  );
});
