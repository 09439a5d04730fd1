import { isStartLink } from "../features/voice/start-link";

/** Keeps start links away from the router. The start link inbox receives them instead. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isStartLink(path)) return path;
  return initial ? "/" : null;
}
