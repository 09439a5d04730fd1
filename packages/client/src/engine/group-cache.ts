import type { QueryClient } from "@tanstack/react-query";

import type { ConfirmedGroup } from "../ledger/confirmed-group";

const GROUPS_KEY = "groups";

export type GroupCache = ReturnType<typeof createGroupCache>;

/** The confirmed groups in memory. */
export function createGroupCache(queryClient: QueryClient) {
  return {
    getGroup: (groupId: string) => queryClient.getQueryData<ConfirmedGroup>([GROUPS_KEY, groupId]),
    getGroups: () =>
      queryClient
        .getQueriesData<ConfirmedGroup>({ queryKey: [GROUPS_KEY] })
        .flatMap(([, group]) => group ?? []),
    setGroup: (group: ConfirmedGroup) =>
      void queryClient.setQueryData([GROUPS_KEY, group.header.group.id], group),
    removeGroup: (groupId: string) =>
      queryClient.removeQueries({ queryKey: [GROUPS_KEY, groupId] }),
  };
}
