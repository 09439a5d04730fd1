import { canManageGroup, type GroupPull } from "@potright/domain";

import { getRefusalCode, isNoAccessCode, type NoAccessCode } from "../backend/backend-error";
import { findRecoveredEntries, planBackupRecovery } from "../ledger/backup-recovery";
import { applyPull, type ConfirmedGroup } from "../ledger/confirmed-group";
import type { OutboxEntry } from "../ledger/outbox-entry";
import { coalesceCalls, ignoreError } from "../utils/tasks";
import type { EngineContext } from "./engine-context";

export type GroupPuller = ReturnType<typeof createGroupPuller>;

function getWriteIds(entries: readonly OutboxEntry[]): Set<string> {
  return new Set(entries.map(({ writeId }) => writeId));
}

/** Brings a group's confirmed data up to date, and confirms the outbox entries that it contains. */
export function createGroupPuller(context: EngineContext, scheduleResync: () => void) {
  const { cache, groupStore, outbox, connection, notices, snapshots } = context;
  const pullFunctions = new Map<string, () => Promise<void>>();
  const unstoredGroups = new WeakSet<ConfirmedGroup>();

  /** Shows `group` in place of the confirmed writes at once. On disk, they stay until it is stored. */
  async function commitGroup(group: ConfirmedGroup, confirmedWriteIds: ReadonlySet<string>) {
    const groupId = group.header.group.id;
    const hasChanged = group !== cache.getGroup(groupId);
    cache.setGroup(group);
    outbox.confirmWrites(confirmedWriteIds);
    snapshots.publishSnapshot();
    if (hasChanged && !(await groupStore.writeGroup(group))) unstoredGroups.add(group);
    if (!unstoredGroups.has(group)) await outbox.purgeConfirmedEntries(groupId).catch(ignoreError);
  }

  /** Removes the group from this device, together with `settledEntries`, which no pull can confirm. */
  async function removeGroup(groupId: string, settledEntries: readonly OutboxEntry[]) {
    cache.removeGroup(groupId);
    outbox.confirmWrites(getWriteIds(settledEntries));
    snapshots.publishSnapshot();
    const isRemoved = await groupStore.removeGroup(groupId);
    if (isRemoved) await outbox.purgeConfirmedEntries(groupId).catch(ignoreError);
  }

  function resendEntries(entries: readonly OutboxEntry[]): void {
    for (const entry of entries) outbox.revokeAcknowledgement(entry);
    if (entries.length > 0) scheduleResync();
  }

  async function handleNoAccess(
    groupId: string,
    code: NoAccessCode,
    acknowledged: readonly OutboxEntry[],
  ) {
    const cached = cache.getGroup(groupId);
    if (code === "group_not_found" && !acknowledged.some(({ type }) => type === "deleteGroup")) {
      resendEntries(acknowledged);
      if (!cached || cached.header.isMissingOnServer) return;
      return commitGroup(
        { ...cached, header: { ...cached.header, isMissingOnServer: true } },
        new Set(),
      );
    }
    if (cached && !canManageGroup(cached.header.role)) {
      if (code === "group_deleted") notices.raiseNotice({ type: "groupDeleted", groupId });
      if (code === "member_removed") notices.raiseNotice({ type: "memberRemoved", groupId });
    }
    return removeGroup(groupId, acknowledged);
  }

  /**
   * Handles entries that were acknowledged before a pull that did not list them. Either an earlier
   * pull did, just before the app was killed, or a restored backup lacks them. A full pull tells which.
   */
  async function verifyEntries(group: ConfirmedGroup, entries: readonly OutboxEntry[]) {
    const fullPull = await connection.sendRequest((backend) =>
      backend.pullGroup(group.header.group.id, null),
    );
    const acceptedIds = new Set(fullPull.acceptedWriteIds);
    await commitGroup(
      group,
      getWriteIds(entries.filter(({ writeId }) => acceptedIds.has(writeId))),
    );
    resendEntries(entries.filter(({ writeId }) => !acceptedIds.has(writeId)));
  }

  /** Rejects when storage is full. The next pull frees what has been sent since, and continues. */
  async function queueMissingGames(cached: ConfirmedGroup, fullPull: GroupPull) {
    for (const entry of findRecoveredEntries(cached, fullPull, outbox.getEntries())) {
      await outbox.removeEntry(entry);
    }
    const writes = planBackupRecovery(cached, fullPull, outbox.getEntries(), context.createId);
    await outbox.addRecoveryWrites(writes);
  }

  async function handlePull(pull: GroupPull, acknowledged: readonly OutboxEntry[]) {
    const cached = cache.getGroup(pull.group.id);
    if (!cached && !pull.isFull) return; // The group was removed while the request was in flight.
    if (cached && pull.isFull) await queueMissingGames(cached, pull);
    const overlay = snapshots.getOverlay(pull.group.id);
    const group = applyPull(cached, pull, (gameId) => overlay?.findVisibleRecord(gameId));
    const acceptedIds = new Set(pull.acceptedWriteIds);
    await commitGroup(group, acceptedIds);

    const unlistedEntries = acknowledged.filter(({ writeId }) => !acceptedIds.has(writeId));
    if (unlistedEntries.length > 0) await verifyEntries(group, unlistedEntries);
  }

  async function runPull(groupId: string): Promise<void> {
    // Only a write acknowledged before the request starts is certain to be reflected in the reply.
    const acknowledged = outbox.getAcknowledgedEntries(groupId);
    const cursor = cache.getGroup(groupId)?.header.cursor ?? null;
    try {
      const pull = await connection.sendRequest((backend) => backend.pullGroup(groupId, cursor));
      await handlePull(pull, acknowledged);
    } catch (error) {
      const code = getRefusalCode(error);
      if (isNoAccessCode(code)) return handleNoAccess(groupId, code, acknowledged);
      scheduleResync();
      throw error;
    }
  }

  /** Resolves once a pull that started after this call is in the snapshot. */
  function pullGroup(groupId: string): Promise<void> {
    const runCoalescedPull = pullFunctions.get(groupId) ?? coalesceCalls(() => runPull(groupId));
    pullFunctions.set(groupId, runCoalescedPull);
    return runCoalescedPull();
  }

  return {
    pullGroup,
    /** Pulls in the background. A failure schedules a resync. */
    schedulePull: (groupId: string) => void pullGroup(groupId).catch(ignoreError),
    removeGroup,
  };
}
