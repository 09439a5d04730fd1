import type { CreateSessionRequest } from "@potright/domain";
import { randomUUID } from "expo-crypto";
import { decodeJwt } from "jose/jwt/decode";

import type { IdentityProvider } from "../services/identity-provider";
import { selectDisplayName } from "./display-name";
import { type AppSettings, requireGoogleWebClientId } from "./settings";

const AUTHORIZATION_ENDPOINT = "https://accounts.google.com/o/oauth2/v2/auth";
const STATE_KEY = "sign-in-state:v1";

/**
 * The web implementation: Google's OpenID Connect redirect. Phones use the .ios and .android files.
 *
 * It removes Google's response from the page's URL. Call it before the router mounts, and pass the
 * current URL as ExpoRoot's `location`: the default is read at import and would restore the token.
 */
export function createIdentityProvider(settings: AppSettings): IdentityProvider {
  let redirectCredential = consumeRedirectResponse();

  return {
    name: "google",
    async requestCredential(nonce) {
      redirectToGoogle(requireGoogleWebClientId(settings), nonce);
      // This page only resumes if the user navigates back to it, which cancels the sign-in.
      await new Promise((resolve) => window.addEventListener("pageshow", resolve, { once: true }));
      return null;
    },
    takeRedirectCredential() {
      const credential = redirectCredential;
      redirectCredential = null;
      return credential;
    },
  };
}

function redirectToGoogle(clientId: string, nonce: string): void {
  const state = randomUUID();
  window.sessionStorage.setItem(STATE_KEY, state);
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: `${window.location.origin}/`,
    response_type: "id_token",
    scope: "openid profile",
    prompt: "select_account",
    nonce,
    state,
  });
  window.location.assign(`${AUTHORIZATION_ENDPOINT}?${query.toString()}`);
}

function consumeRedirectResponse(): CreateSessionRequest | null {
  const { hash, pathname, search } = window.location;
  const response = new URLSearchParams(hash.slice(1));
  if (!response.has("id_token") && !response.has("error")) return null;

  window.history.replaceState(null, "", pathname + search);
  const expectedState = window.sessionStorage.getItem(STATE_KEY);
  window.sessionStorage.removeItem(STATE_KEY);
  // Without this check, a crafted link could sign the user in to someone else's account.
  if (expectedState === null || response.get("state") !== expectedState) return null;

  const identityToken = response.get("id_token");
  return identityToken ? { identityToken, displayName: readDisplayName(identityToken) } : null;
}

function readDisplayName(identityToken: string): string | undefined {
  try {
    const claims = decodeJwt(identityToken);
    return selectDisplayName([claims.name, claims.given_name]);
  } catch {
    // The API verifies the token and refuses a malformed one.
    return undefined;
  }
}
