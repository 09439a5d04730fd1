import { router } from "expo-router";

export function getGroupPath(groupId: string): string {
  return `/groups/${groupId}`;
}

export function getGamePath(groupId: string, gameId: string): string {
  return `${getGroupPath(groupId)}/games/${gameId}`;
}

/** `parentPath` is used when the screen was opened by a link and has no history. */
export function navigateBack(parentPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentPath);
}

/** Closes every screen above the groups list and opens the group. */
export function resetToGroup(groupId: string): void {
  router.dismissTo("/");
  router.push(getGroupPath(groupId));
}
