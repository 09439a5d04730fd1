import type { GroupImport } from "@potright/domain";

import type { AuthenticatedBackend } from "../backend/backend";
import { getRefusalCode, isNoAccessCode } from "../backend/backend-error";
import type { OnlineRequests } from "../sync-engine";
import type { EngineContext } from "./engine-context";
import type { GroupPuller } from "./group-puller";
import type { OutboxSender } from "./outbox-sender";

interface ImportIds {
  groupId: string;
  writeId: string;
}

export function createOnlineRequests(
  context: EngineContext,
  puller: GroupPuller,
  sender: OutboxSender,
): OnlineRequests {
  const { connection, createId, userId } = context;
  // An import that is repeated after a lost reply reuses its ids, so the server applies it once.
  const importIds = new WeakMap<GroupImport, ImportIds>();
  const replacementIds = new WeakMap<GroupImport, ImportIds>();

  /** Sends the group's queued writes first, so the server sees the user's actions in order. */
  async function changeGroup(
    groupId: string,
    call: (backend: AuthenticatedBackend) => Promise<null>,
  ) {
    await sender.flushGroup(groupId);
    await connection.sendRequest(call);
    await puller.pullGroup(groupId);
  }

  return {
    subscribeToGroup: async (shareCode) => {
      const subscription = await connection.sendRequest((backend) =>
        backend.subscribeToGroup(shareCode),
      );
      await puller.pullGroup(subscription.groupId);
      return subscription;
    },
    leaveGroup: async (groupId) => {
      try {
        await changeGroup(groupId, (backend) => backend.removeMember(groupId, userId));
      } catch (error) {
        if (!isNoAccessCode(getRefusalCode(error))) throw error;
        await puller.removeGroup(groupId, []);
      }
    },
    setMemberCanEdit: (groupId, memberId, canEdit) =>
      changeGroup(groupId, (backend) => backend.setMemberCanEdit(groupId, memberId, canEdit)),
    removeMember: (groupId, memberId) =>
      changeGroup(groupId, (backend) => backend.removeMember(groupId, memberId)),
    renewShareCode: (groupId) => changeGroup(groupId, (backend) => backend.renewShareCode(groupId)),

    importAsNewGroup: async (content) => {
      const { groupId, writeId } = importIds.get(content) ?? {
        groupId: createId(),
        writeId: createId(),
      };
      importIds.set(content, { groupId, writeId });
      await changeGroup(groupId, (backend) =>
        backend.importAsNewGroup(groupId, { writeId, content }),
      );
      return groupId;
    },
    replaceGroup: async (groupId, content) => {
      const previousIds = replacementIds.get(content);
      const writeId = previousIds?.groupId === groupId ? previousIds.writeId : createId();
      replacementIds.set(content, { groupId, writeId });
      await changeGroup(groupId, (backend) => backend.replaceGroup(groupId, { writeId, content }));
      replacementIds.delete(content);
    },
  };
}
