import type { CreateSessionRequest, Session } from "@potright/domain";

import { RefusalError } from "../refusal-error";
import { consumeNonce, insertNonce } from "../repositories/nonces";
import { publishNotification } from "../repositories/notifications";
import {
  deleteSession,
  extendSession,
  findActiveSession,
  insertSession,
  type StoredSession,
} from "../repositories/sessions";
import { upsertUser } from "../repositories/users";
import { computeHash, generateSecret } from "../secrets";
import { getCurrentDate, type ServiceContext, type StorageContext } from "./context";
import { type Identity, verifyIdentityToken } from "./identity-tokens";

const DAY_MS = 24 * 60 * 60 * 1000;
const NONCE_LIFETIME_MS = 15 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** Renewing at most once in this interval keeps a database write out of most requests. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

export async function issueNonce(context: ServiceContext, clientAddress: string): Promise<string> {
  await context.rateLimiters.unusedNoncesByAddress.countAttempt(clientAddress);
  const nonce = generateSecret();
  const expiresAt = new Date(context.clock.now() + NONCE_LIFETIME_MS);
  await insertNonce(context.db, computeHash(nonce), expiresAt);
  return nonce;
}

/** Returns undefined when `identity.nonce` is not an unused nonce of this server. */
function createSession(
  { db, clock }: StorageContext,
  identity: Identity,
  displayName: string,
): Promise<Session | undefined> {
  return db.transaction().execute(async (transaction) => {
    const now = getCurrentDate(clock);
    if (!(await consumeNonce(transaction, computeHash(identity.nonce), now))) return undefined;

    const user = await upsertUser(transaction, { ...identity, displayName }, now);
    const token = generateSecret();
    const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
    await insertSession(transaction, { tokenHash: computeHash(token), userId: user.id, expiresAt });
    return { token, user };
  });
}

export async function signIn(
  context: ServiceContext,
  { identityToken, displayName = "" }: CreateSessionRequest,
  clientAddress: string,
): Promise<Session> {
  const { clock, rateLimiters, trustedIssuers } = context;
  await rateLimiters.failedSignInsByAddress.assertAllowed(clientAddress);

  const identity = await verifyIdentityToken(identityToken, trustedIssuers, getCurrentDate(clock));
  const session = identity && (await createSession(context, identity, displayName));
  if (!session) {
    await rateLimiters.failedSignInsByAddress.countAttempt(clientAddress);
    throw new RefusalError("invalid_identity_token", "identityToken");
  }
  await rateLimiters.unusedNoncesByAddress.refundAttempt(clientAddress);
  return session;
}

/** Returns the unexpired session of `token`, and renews it. */
export async function resumeSession(
  { db, clock }: StorageContext,
  token: string,
): Promise<StoredSession | undefined> {
  const session = await findActiveSession(db, computeHash(token), getCurrentDate(clock));
  const renewedExpiryMs = clock.now() + SESSION_LIFETIME_MS;
  if (session && renewedExpiryMs - session.expiresAt.getTime() >= SESSION_RENEWAL_INTERVAL_MS) {
    await extendSession(db, session.id, new Date(renewedExpiryMs));
  }
  return session;
}

export function signOut({ db }: StorageContext, sessionId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await deleteSession(transaction, sessionId);
    await publishNotification(transaction, { type: "session.ended", sessionId });
  });
}
