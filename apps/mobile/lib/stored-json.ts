import type { KeyValueStorage } from "@potright/client";
import type { z } from "zod";

/** Resolves to null when the value is missing, unreadable or invalid. Not for data that must never be lost. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
