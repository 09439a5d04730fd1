import { createHash, randomBytes } from "node:crypto";

export function generateSecret(): string {
  return randomBytes(32).toString("base64url");
}

export function computeHash(value: string): Buffer {
  return createHash("sha256").update(value).digest();
}
