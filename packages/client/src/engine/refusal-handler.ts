import type { ErrorCode } from "@potright/domain";

import { isNoAccessCode } from "../backend/backend-error";
import type { OutboxEntry } from "../ledger/outbox-entry";
import type { SyncNotice } from "../views";
import type { EngineContext } from "./engine-context";
import type { GroupPuller } from "./group-puller";

function holdsResult(entry: OutboxEntry): boolean {
  return entry.type === "writeGame" && entry.game.state === "closed";
}

function getGameId(entry: OutboxEntry): string | null {
  return entry.type === "writeGame" ? entry.game.id : null;
}

function getNoticeType(
  entry: OutboxEntry,
  code: ErrorCode,
  laterEntries: readonly OutboxEntry[],
): SyncNotice["type"] | null {
  if (code === "forbidden") return "editRightsLost";
  if (holdsResult(entry)) return "gameRejected";
  if (code === "game_already_open") {
    const hasGameEnded = laterEntries.some((later) => getGameId(later) === getGameId(entry));
    return hasGameEnded ? null : "gameAlreadyOpen";
  }
  // The next pull reports a deletion or a removal.
  return isNoAccessCode(code) && code !== "group_not_found" ? null : "changeRejected";
}

/** Returns the function that reverts a refused write. A result moves to "Not saved". */
export function createRefusalHandler({ outbox, notices }: EngineContext, puller: GroupPuller) {
  /** One notice covers every write of the group that was queued when it was raised. */
  const raisedNoticeTypes = new WeakMap<OutboxEntry, SyncNotice["type"]>();

  function raiseNoticeOnce(entry: OutboxEntry, code: ErrorCode): void {
    const laterEntries = outbox.getPendingEntries(entry.groupId);
    const type = getNoticeType(entry, code, laterEntries);
    if (type === null || raisedNoticeTypes.get(entry) === type) return;
    for (const covered of [entry, ...laterEntries]) raisedNoticeTypes.set(covered, type);
    notices.raiseNotice({ type, groupId: entry.groupId });
  }

  return async (entry: OutboxEntry, code: ErrorCode): Promise<void> => {
    const { groupId } = entry;
    if (entry.type === "deleteGroup" && isNoAccessCode(code)) {
      return puller.removeGroup(groupId, [...outbox.getAcknowledgedEntries(groupId), entry]);
    }
    await (holdsResult(entry) ? outbox.rejectEntry(entry, code) : outbox.removeEntry(entry));
    raiseNoticeOnce(entry, code);
  };
}
