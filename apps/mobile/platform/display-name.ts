import { displayNameSchema } from "@potright/domain";

/** Returns the first candidate that the API accepts. An invalid name would fail the sign-in. */
export function selectDisplayName(candidates: readonly unknown[]): string | undefined {
  return candidates
    .map((candidate) => displayNameSchema.safeParse(candidate))
    .find((result) => result.success)?.data;
}
