import { LIMITS, SOCKET_CLOSE_CODE, type SocketMessage } from "@potright/domain";

import { listMemberCursors, type MemberKey } from "../repositories/memberships";
import type { GroupNotification, Notification } from "../repositories/notifications";
import { filterActiveSessionIds } from "../repositories/sessions";
import { getCurrentDate, type StorageContext } from "../services/context";
import { MultiMap } from "./multi-map";

export interface GroupSocket extends MemberKey {
  sessionId: string;
  send(text: string): void;
  close(code: number): void;
}

function formatMemberKey({ groupId, userId }: MemberKey): string {
  return `${groupId}/${userId}`;
}

/** The sockets of one API instance. It forwards events and closes a socket when its access ends. */
export class SocketHub {
  private readonly context: StorageContext;
  private readonly socketsByGroupId = new MultiMap<GroupSocket>();
  private readonly socketsByUserId = new MultiMap<GroupSocket>();
  /** Events withheld from each socket whose first access check is still running. */
  private readonly withheldMessages = new Map<GroupSocket, SocketMessage[]>();

  constructor(context: StorageContext) {
    this.context = context;
  }

  /** Registers `socket` before checking its access, so that no event in between is missed. */
  async addSocket(socket: GroupSocket): Promise<void> {
    if (this.socketsByUserId.listValues(socket.userId).length >= LIMITS.socketsPerUser) {
      return socket.close(SOCKET_CLOSE_CODE.limitReached);
    }
    this.socketsByGroupId.addValue(socket.groupId, socket);
    this.socketsByUserId.addValue(socket.userId, socket);
    const withheld: SocketMessage[] = [];
    this.withheldMessages.set(socket, withheld);

    const cursor = (await this.verifyAccess([socket])).get(socket);
    const isStillRegistered = this.withheldMessages.delete(socket);
    if (cursor === undefined || !isStillRegistered) return;
    this.sendMessage(socket, { type: "heartbeat", groupId: socket.groupId, cursor });
    for (const message of withheld) this.sendMessage(socket, message);
  }

  removeSocket(socket: GroupSocket): void {
    this.socketsByGroupId.removeValue(socket.groupId, socket);
    this.socketsByUserId.removeValue(socket.userId, socket);
    this.withheldMessages.delete(socket);
  }

  handleNotification(notification: Notification): void {
    switch (notification.type) {
      case "session.ended":
        return this.closeSignedOutSockets((socket) => socket.sessionId === notification.sessionId);
      case "account.deleted":
        return this.closeSignedOutSockets((socket) => socket.userId === notification.userId);
      default:
        return this.forwardEvent(notification);
    }
  }

  /** Sends each socket that still has access a message of `type` with its group's stored cursor. */
  async broadcastCursors(type: SocketMessage["type"]): Promise<void> {
    const sockets = this.socketsByGroupId.listAllValues();
    if (sockets.length === 0) return;
    for (const [socket, cursor] of await this.verifyAccess(sockets)) {
      this.sendMessage(socket, { type, groupId: socket.groupId, cursor });
    }
  }

  /** Closes the sockets whose session or membership has ended, and returns the others' cursors. */
  private async verifyAccess(sockets: GroupSocket[]): Promise<Map<GroupSocket, string>> {
    const { db, clock } = this.context;
    const sessionIds = sockets.map((socket) => socket.sessionId);
    const activeSessionIds = await filterActiveSessionIds(db, sessionIds, getCurrentDate(clock));
    const members = await listMemberCursors(db, sockets);
    const cursorsByMember = new Map(
      members.map((member) => [formatMemberKey(member), member.cursor]),
    );

    const cursorsBySocket = new Map<GroupSocket, string>();
    for (const socket of sockets) {
      const cursor = cursorsByMember.get(formatMemberKey(socket));
      if (!activeSessionIds.has(socket.sessionId)) {
        this.closeSocket(socket, SOCKET_CLOSE_CODE.unauthenticated);
      } else if (cursor === undefined) {
        this.closeSocket(socket, SOCKET_CLOSE_CODE.noAccess);
      } else {
        cursorsBySocket.set(socket, cursor);
      }
    }
    return cursorsBySocket;
  }

  private forwardEvent({ type, groupId, cursor, departedUserId }: GroupNotification): void {
    for (const socket of this.socketsByGroupId.listValues(groupId)) {
      this.sendMessage(socket, { type, groupId, cursor });
      if (type === "group.deleted" || socket.userId === departedUserId) {
        this.closeSocket(socket, SOCKET_CLOSE_CODE.noAccess);
      }
    }
  }

  private sendMessage(socket: GroupSocket, message: SocketMessage): void {
    const withheld = this.withheldMessages.get(socket);
    if (withheld) withheld.push(message);
    else socket.send(JSON.stringify(message));
  }

  private closeSignedOutSockets(isSignedOut: (socket: GroupSocket) => boolean): void {
    for (const socket of this.socketsByGroupId.listAllValues().filter(isSignedOut)) {
      this.closeSocket(socket, SOCKET_CLOSE_CODE.unauthenticated);
    }
  }

  private closeSocket(socket: GroupSocket, code: number): void {
    this.removeSocket(socket);
    socket.close(code);
  }
}
