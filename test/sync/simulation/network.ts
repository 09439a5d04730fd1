import { type Backend, BackendError, type SocketHandlers } from "@potright/client";
import type { SeededRandom } from "@potright/dev/demo/seeded-random";
import type { SocketMessage } from "@potright/domain";

import { interceptRequests } from "../helpers/intercept-requests";

/** A request on its way to the server, or a reply on its way back. */
interface Packet {
  deliver: () => Promise<void> | void;
  /** Makes the caller see "offline". The packet itself may still be delivered afterwards. */
  failRequest: () => void;
  isLinkUp: () => boolean;
}

/**
 * Holds every request and reply until the simulation delivers it. Requests reach `server` one at a
 * time, so a seed has the same schedule on any backend.
 */
export function createNetwork(server: Backend, random: SeededRandom) {
  const packets: Packet[] = [];
  const sockets = new Set<SocketHandlers & Pick<Packet, "isLinkUp">>();

  function createLink() {
    let isOnline = true;
    const isLinkUp = () => isOnline;

    function holdRequest(sendRequest: () => Promise<unknown>) {
      return new Promise((resolve, reject) => {
        const failRequest = () => reject(new BackendError("offline"));
        async function deliver() {
          const reply = sendRequest();
          await Promise.allSettled([reply]);
          packets.push({ deliver: () => resolve(reply), failRequest, isLinkUp });
        }
        if (isOnline) packets.push({ deliver, failRequest, isLinkUp });
        else failRequest();
      });
    }

    function openGroupSocket(_groupId: string, handlers: SocketHandlers) {
      const socket = { ...handlers, isLinkUp };
      sockets.add(socket);
      return () => sockets.delete(socket);
    }

    return {
      ...server,
      bindToken: (token: string) => ({
        ...interceptRequests(server.bindToken(token), holdRequest),
        openGroupSocket,
      }),
      setOnline: (nextIsOnline: boolean) => {
        isOnline = nextIsOnline;
      },
    };
  }

  return {
    createLink,
    hasPackets: () => packets.length > 0,

    /** Delivers a random packet. With probability `faultRate` it is lost or arrives after its timeout. */
    deliverPacket: async (faultRate: number) => {
      const [packet] = packets.splice(random.nextInteger(0, packets.length - 1), 1);
      if (packet.isLinkUp() && !random.nextBoolean(faultRate)) return packet.deliver();
      packet.failRequest();
      if (random.nextBoolean(0.3)) packets.push(packet);
    },

    /** With probability `faultRate` a socket misses the message, and sometimes closes. */
    broadcastMessage: (message: SocketMessage, faultRate: number) => {
      for (const socket of Array.from(sockets)) {
        if (socket.isLinkUp() && !random.nextBoolean(faultRate)) socket.onMessage(message);
        else if (random.nextBoolean(0.3)) socket.onClose(1006);
      }
    },
  };
}
