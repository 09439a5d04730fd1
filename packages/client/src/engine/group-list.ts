import type { GroupSummary } from "@potright/domain";

import { coalesceCalls, ignoreError } from "../utils/tasks";
import type { EngineContext } from "./engine-context";
import type { GroupPuller } from "./group-puller";

/** Returns the function that fetches the group list and pulls every group that changed. */
export function createGroupListRefresher(context: EngineContext, puller: GroupPuller) {
  const { cache, groupStore, outbox, connection, snapshots } = context;
  const fetchSummaries = coalesceCalls(() =>
    connection.sendRequest((backend) => backend.listGroups()),
  );
  let hasLoadedMarker = snapshots.getSnapshot().status.hasLoadedGroups;

  function findStaleGroupIds(summaries: readonly GroupSummary[]): string[] {
    const serverCursors = new Map(summaries.map(({ id, cursor }) => [id, cursor]));
    const cachedCursors = new Map(
      cache
        .getGroups()
        .filter(({ header }) => !header.isMissingOnServer)
        .map(({ header }) => [header.group.id, header.cursor]),
    );
    // A cached group that is not listed is pulled too: only the pull's error code says why.
    const changedIds = [...serverCursors.keys(), ...cachedCursors.keys()].filter(
      (id) => serverCursors.get(id) !== cachedCursors.get(id),
    );
    const unconfirmedIds = outbox.getAcknowledgedEntries().map(({ groupId }) => groupId);
    return [...new Set([...changedIds, ...unconfirmedIds])];
  }

  return async (): Promise<void> => {
    try {
      const staleGroupIds = findStaleGroupIds(await fetchSummaries());
      await Promise.all(staleGroupIds.map((id) => puller.pullGroup(id).catch(ignoreError)));
      hasLoadedMarker ||= await groupStore.writeLoadedMarker();
    } finally {
      snapshots.markGroupsLoaded();
    }
  };
}
