import { z } from "zod";

/** Lower-cased because PostgreSQL returns UUIDs in lower case and ids are compared as strings. */
export const idSchema = z.guid().toLowerCase();

/** Orders strings by code unit, so the result does not depend on the device's locale. */
export function compareIds(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
