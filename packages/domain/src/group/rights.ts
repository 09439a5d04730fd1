export type Role = "owner" | "editor" | "viewer";

/** Start, close, edit and delete games. */
export function canEditGames(role: Role): boolean {
  return role !== "viewer";
}

/** Edit, share, replace and delete the group, and manage its members. */
export function canManageGroup(role: Role): boolean {
  return role === "owner";
}
