import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

/** A TCP proxy in front of PostgreSQL, so that a test can cut off only its own server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (clientSocket) => {
    clientSockets.add(clientSocket);
    const databaseSocket = connect(Number(target.port || 5432), target.hostname);
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: proxiedUrl.href,
    /** Drops every connection and refuses new ones. */
    disconnect() {
      server.close();
      for (const socket of clientSockets) socket.destroy();
    },
    reconnect: () => once(server.listen(port, "127.0.0.1"), "listening"),
  };
}
