import { idSchema } from "../id";

/** Arbitrary. The server replaces these ids before it stores anything. */
const SUBSTITUTE_ID_PREFIX = "b7e1c2d4-5a39-8f60-9c41-";
const ID_SUFFIX_LENGTH = 12;

export type ResolveId = (fileId: string | number) => string;

export function isSubstituteId(id: string): boolean {
  return id.startsWith(SUBSTITUTE_ID_PREFIX);
}

/** Keeps a UUID, and gives any other id (such as "ann" or 7) one substitute UUID per file. */
export function createIdResolver(): ResolveId {
  const resolvedIds = new Map<string, string>();
  return (fileId) => {
    const key = String(fileId);
    const id =
      resolvedIds.get(key) ??
      idSchema.safeParse(key).data ??
      SUBSTITUTE_ID_PREFIX + String(resolvedIds.size).padStart(ID_SUFFIX_LENGTH, "0");
    resolvedIds.set(key, id);
    return id;
  };
}
