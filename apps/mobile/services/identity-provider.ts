import type { CreateSessionRequest } from "@potright/domain";

export interface IdentityProvider {
  /** Selects the wording and the look of the sign-in button. */
  name: "apple" | "google" | "generic";
  /** Shows the platform's sign-in sheet. Resolves to null when the user cancels. */
  requestCredential: (nonce: string) => Promise<CreateSessionRequest | null>;
  /** For providers that redirect: returns, once, the credential that the app was opened with. */
  takeRedirectCredential?: () => CreateSessionRequest | null;
}
