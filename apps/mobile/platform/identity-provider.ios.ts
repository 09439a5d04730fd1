import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type AppleAuthenticationCredential,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";

import type { IdentityProvider } from "../services/identity-provider";
import { selectDisplayName } from "./display-name";
import type { AppSettings } from "./settings";

/** Sign in with Apple. The token's audience is the bundle id, so no setting applies. */
export function createIdentityProvider(_settings: AppSettings): IdentityProvider {
  return {
    name: "apple",
    async requestCredential(nonce) {
      const credential = await showSignInSheet(nonce);
      if (credential === null) return null;
      if (credential.identityToken === null) {
        throw new Error("The Apple credential has no identityToken");
      }
      return {
        identityToken: credential.identityToken,
        displayName: await resolveDisplayName(credential),
      };
    },
  };
}

async function showSignInSheet(nonce: string): Promise<AppleAuthenticationCredential | null> {
  try {
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.FULL_NAME] });
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED") {
      return null;
    }
    throw error;
  }
}

/**
 * Apple returns the name on the first authorization only. It is stored so that a later sign-in can
 * send it if this one never reaches the API. A storage failure does not fail the sign-in.
 */
async function resolveDisplayName({
  user,
  fullName,
}: AppleAuthenticationCredential): Promise<string | undefined> {
  const storageKey = `apple-name:v1:${user}`;
  const nameParts = [fullName?.givenName, fullName?.familyName];
  const displayName = selectDisplayName([nameParts.join(" "), ...nameParts]);
  if (displayName === undefined) {
    return selectDisplayName([await AsyncStorage.getItem(storageKey).catch(() => null)]);
  }
  await AsyncStorage.setItem(storageKey, displayName).catch(() => undefined);
  return displayName;
}
