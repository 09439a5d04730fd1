import type { GroupView } from "@potright/client";
import { canManageGroup, getNameKey, type Group } from "@potright/domain";

export interface ReplaceTarget {
  group: GroupView;
  /** The file came from this group, judging by its id or, failing that, its name. */
  isSuggested: boolean;
  hasSamePlayerCount: boolean;
}

/** Lists the owned groups: suggested ones first, then those that the file can replace. */
export function listReplaceTargets(
  groups: readonly GroupView[],
  fileGroup: Group,
): ReplaceTarget[] {
  const ownedGroups = groups.filter(({ role }) => canManageGroup(role));
  const hasIdMatch = ownedGroups.some(({ id }) => id === fileGroup.id);
  const nameKey = getNameKey(fileGroup.name);
  return ownedGroups
    .map((group) => ({
      group,
      isSuggested: hasIdMatch ? group.id === fileGroup.id : getNameKey(group.name) === nameKey,
      hasSamePlayerCount: group.players.length === fileGroup.players.length,
    }))
    .sort(
      (left, right) =>
        Number(right.isSuggested) - Number(left.isSuggested) ||
        Number(right.hasSamePlayerCount) - Number(left.hasSamePlayerCount),
    );
}
