import type { GroupView } from "@potright/client";
import { canEditGames } from "@potright/domain";

import type { StartLink } from "./start-link";

const MAX_LINK_AGE_MS = 5 * 60_000;

export type StartDecision =
  | {
      action:
        | "ignore"
        | "reportExpired"
        | "reportGroupNotFound"
        | "reportNoEditableGroup"
        | "chooseGroup";
    }
  | { action: "reportViewer" | "reportAlreadyOpen" | "confirm"; group: GroupView }
  | { action: "start"; group: GroupView; gameId: string };

export function decideStartLink(
  link: StartLink,
  groups: readonly GroupView[],
  nowMs: number,
): StartDecision {
  if (link.kind === "malformed") return { action: "reportGroupNotFound" };
  const { groupId, invocation } = link;
  if (invocation) {
    // The nonce is the id of the game that the link started, which stays known after deletion.
    if (groups.some((group) => group.getWriteId(invocation.nonce) !== null))
      return { action: "ignore" };
    if (Math.abs(nowMs - invocation.issuedAtMs) > MAX_LINK_AGE_MS)
      return { action: "reportExpired" };
  }

  const candidates = groups.filter((group) =>
    groupId === null ? canEditGames(group.role) : group.id === groupId,
  );
  const [group] = candidates;
  if (!group) return { action: groupId === null ? "reportNoEditableGroup" : "reportGroupNotFound" };
  if (candidates.length > 1) return { action: "chooseGroup" };
  if (!canEditGames(group.role)) return { action: "reportViewer", group };
  if (group.openGame) return { action: "reportAlreadyOpen", group };
  return invocation
    ? { action: "start", group, gameId: invocation.nonce }
    : { action: "confirm", group };
}
