import { decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";

import { RefusalError } from "../refusal-error";
import type { TrustedIssuer } from "../trusted-issuers";

const CLOCK_TOLERANCE_SECONDS = 60;

const claimsSchema = z.object({
  sub: z.string().regex(/^[^\p{Cc}\p{Cs}]{1,255}$/u),
  nonce: z.string(),
});

export interface Identity {
  provider: string;
  subject: string;
  nonce: string;
}

/** A failure to fetch the provider's keys says nothing about the token, so it must not be a 401. */
function createKeyResolver(issuer: TrustedIssuer): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await issuer.getKey(header, token);
    } catch (error) {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenAtFault ? error : new RefusalError("unavailable");
    }
  };
}

/** Checks signature, issuer, audience and expiry. The caller must check the returned nonce. */
export async function verifyIdentityToken(
  identityToken: string,
  trustedIssuers: readonly TrustedIssuer[],
  now: Date,
): Promise<Identity | undefined> {
  try {
    const { iss = "" } = decodeJwt(identityToken);
    const issuer = trustedIssuers.find(({ issuers }) => issuers.includes(iss));
    if (!issuer) return undefined;

    const { payload } = await jwtVerify(identityToken, createKeyResolver(issuer), {
      issuer: issuer.issuers,
      audience: issuer.audiences,
      algorithms: [issuer.algorithm],
      requiredClaims: ["exp", "iat"],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      currentDate: now,
    });
    const claims = claimsSchema.safeParse(payload).data;
    return claims && { provider: issuer.provider, subject: claims.sub, nonce: claims.nonce };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
