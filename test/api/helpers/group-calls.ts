import { randomUUID } from "node:crypto";

import {
  type GameWrite,
  type Group,
  type GroupImport,
  type GroupPull,
  isTombstone,
  type Role,
} from "@potright/domain";

import { type ApiClient, type ApiResponse, type SignedInClient, signIn } from "./api-client";
import { buildGameWrite, buildGroup } from "./builders";

export async function createGroup(owner: ApiClient, group = buildGroup()): Promise<Group> {
  await owner.fetchData("POST", "/groups", { ...group, writeId: randomUUID() });
  return group;
}

/** Signs in as a new user who owns one new group. */
export async function createOwnedGroup(baseUrl: string, group = buildGroup()) {
  const owner = await signIn(baseUrl);
  return { owner, group: await createGroup(owner, group) };
}

export function pullGroup(client: ApiClient, groupId: string, since?: string): Promise<GroupPull> {
  const query = since === undefined ? "" : `?since=${encodeURIComponent(since)}`;
  return client.fetchData("GET", `/groups/${groupId}${query}`);
}

export async function deleteGroup(owner: ApiClient, groupId: string): Promise<void> {
  await owner.fetchData("DELETE", `/groups/${groupId}?writeId=${randomUUID()}`);
}

/** Imports `content` as a new group and returns its id. */
export async function importGroup(owner: ApiClient, content: GroupImport): Promise<string> {
  const groupId = randomUUID();
  await owner.fetchData("POST", `/groups/${groupId}/import`, { writeId: randomUUID(), content });
  return groupId;
}

export async function getShareCode(owner: ApiClient, groupId: string): Promise<string | undefined> {
  return (await pullGroup(owner, groupId)).sharing?.shareCode;
}

/** Signs in as a new user and subscribes them to the group. */
export async function addMember(
  owner: ApiClient,
  groupId: string,
  role: Exclude<Role, "owner">,
): Promise<SignedInClient> {
  const member = await signIn(owner.baseUrl);
  await member.fetchData("POST", "/subscribe", { shareCode: await getShareCode(owner, groupId) });
  if (role === "editor") {
    await owner.fetchData("PATCH", `/groups/${groupId}/members/${member.user.id}`, {
      canEdit: true,
    });
  }
  return member;
}

/** Sends a game with PATCH and a tombstone with DELETE. */
export function sendGameWrite(
  client: ApiClient,
  groupId: string,
  write: GameWrite,
): Promise<ApiResponse<null>> {
  const { game, writeId, baseWriteId, updatedAt } = write;
  if (!isTombstone(game))
    return client.sendRequest("PATCH", `/games/${game.id}`, { ...write, groupId });

  const query = new URLSearchParams({
    groupId,
    writeId,
    updatedAt: String(updatedAt),
    state: game.state,
  });
  if (baseWriteId) query.set("baseWriteId", baseWriteId);
  return client.sendRequest("DELETE", `/games/${game.id}?${query.toString()}`);
}

/** Writes `game`, throws on a refusal, and returns the write. */
export async function saveGame(
  client: ApiClient,
  groupId: string,
  game: GameWrite["game"],
  overrides: Partial<GameWrite> = {},
): Promise<GameWrite> {
  const write = buildGameWrite(game, overrides);
  const { error } = await sendGameWrite(client, groupId, write);
  if (error) throw new Error(`The game write was refused: ${JSON.stringify(error)}`);
  return write;
}

export function sendReplacement(
  client: ApiClient,
  groupId: string,
  content: GroupImport,
  writeId = randomUUID(),
): Promise<ApiResponse<null>> {
  return client.sendRequest("PUT", `/groups/${groupId}/import`, { writeId, content });
}
