import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";

export interface TrustedIssuer {
  /** Stored with the token's subject to identify a user, so it must never change. */
  provider: string;
  /** The accepted values of the `iss` claim. */
  issuers: string[];
  /** The accepted values of the `aud` claim. */
  audiences: string[];
  algorithm: string;
  getKey: JWTVerifyGetKey;
}

/** Fixed values: Apple's discovery document has named an issuer that its tokens did not carry. */
const PROVIDERS = [
  {
    provider: "apple",
    issuers: ["https://appleid.apple.com"],
    keysUrl: "https://appleid.apple.com/auth/keys",
  },
  {
    provider: "google",
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
  },
] as const;

/** Enables only the providers that have an audience. Any other would accept other apps' tokens. */
export function createTrustedIssuers(
  audiences: Record<"apple" | "google", string[]>,
): TrustedIssuer[] {
  return PROVIDERS.filter(({ provider }) => audiences[provider].length > 0).map(
    ({ provider, issuers, keysUrl }) => ({
      provider,
      issuers: [...issuers],
      audiences: audiences[provider],
      algorithm: "RS256",
      getKey: createRemoteJWKSet(new URL(keysUrl)),
    }),
  );
}
