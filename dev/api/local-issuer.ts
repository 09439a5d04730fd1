import type { TrustedIssuer } from "@potright/api";
import { Hono } from "hono";
import { generateKeyPair, type JWTPayload, SignJWT } from "jose";
import { z } from "zod";

export const LOCAL_PROVIDER = "local";
const ISSUER = "https://issuer.potright.invalid";
const AUDIENCE = "potright-dev";
const ALGORITHM = "ES256";
const TOKEN_LIFETIME_SECONDS = 300;

const tokenRequestSchema = z.object({ subject: z.string().min(1), nonce: z.string() });

export interface LocalIssuer {
  trustedIssuer: TrustedIssuer;
  /** `claims` extend and override the valid issuer, audience and times. */
  signToken: (claims: JWTPayload) => Promise<string>;
}

/** Stands in for Apple and Google, with a key that lasts as long as the process. */
export async function createLocalIssuer(clock: { now(): number }): Promise<LocalIssuer> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  return {
    trustedIssuer: {
      provider: LOCAL_PROVIDER,
      issuers: [ISSUER],
      audiences: [AUDIENCE],
      algorithm: ALGORITHM,
      getKey: () => publicKey,
    },
    signToken(claims) {
      const iat = Math.floor(clock.now() / 1000);
      const validClaims = { iss: ISSUER, aud: AUDIENCE, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
      return new SignJWT({ ...validClaims, ...claims })
        .setProtectedHeader({ alg: ALGORITHM })
        .sign(privateKey);
    },
  };
}

export function createIssuerRoutes(issuer: LocalIssuer): Hono {
  return new Hono().post("/dev/identity-token", async (c) => {
    const request = tokenRequestSchema.safeParse(await c.req.json().catch(() => undefined));
    if (!request.success) return c.json({ error: "The body must hold subject and nonce" }, 400);
    const { subject, nonce } = request.data;
    return c.json({ identityToken: await issuer.signToken({ sub: subject, nonce }) });
  });
}
