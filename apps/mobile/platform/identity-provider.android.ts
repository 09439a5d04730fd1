import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";

import type { IdentityProvider } from "../services/identity-provider";
import { selectDisplayName } from "./display-name";
import { type AppSettings, requireGoogleWebClientId } from "./settings";

/** Sign in with Google through Android's Credential Manager. */
export function createIdentityProvider(settings: AppSettings): IdentityProvider {
  return {
    name: "google",
    async requestCredential(nonce) {
      GoogleOneTapSignIn.configure({ webClientId: requireGoogleWebClientId(settings), nonce });
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (response.type === "cancelled") return null;
      if (!response.data) throw new Error(`Google sign-in returned "${response.type}"`);

      // The library stores the token and the email address, which the app never reads again.
      await GoogleOneTapSignIn.signOut().catch(() => undefined);

      const { idToken, user } = response.data;
      return {
        identityToken: idToken,
        displayName: selectDisplayName([user.name, user.givenName]),
      };
    },
  };
}
