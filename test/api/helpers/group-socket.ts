import { once } from "node:events";

import type { SocketMessage } from "@potright/domain";
import { WebSocket } from "ws";

export interface TestSocket {
  socket: WebSocket;
  messages: SocketMessage[];
  closeCode: Promise<number>;
}

/** Opens a group's socket without authenticating. */
export async function openSocket(baseUrl: string, groupId: string): Promise<TestSocket> {
  const socket = new WebSocket(`${baseUrl.replace("http", "ws")}/groups/${groupId}/events`);
  const messages: SocketMessage[] = [];
  socket.on("message", (data: Buffer) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  return { socket, messages, closeCode };
}

/** Sends the auth message and waits until the server acknowledges it or closes the socket. */
export async function connectSocket(
  baseUrl: string,
  groupId: string,
  token: string,
): Promise<TestSocket> {
  const testSocket = await openSocket(baseUrl, groupId);
  testSocket.socket.send(JSON.stringify({ type: "auth", token }));
  await Promise.race([once(testSocket.socket, "message"), testSocket.closeCode]);
  return testSocket;
}

/** Resolves with the first message of `type`, whether it has already arrived or not. */
export async function waitForMessage(
  { socket, messages }: TestSocket,
  type: SocketMessage["type"],
): Promise<SocketMessage> {
  for (;;) {
    const message = messages.find((candidate) => candidate.type === type);
    if (message) return message;
    await once(socket, "message");
  }
}
