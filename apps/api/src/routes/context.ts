import type { SocketContext } from "../realtime/socket-handshake";
import type { ServiceContext } from "../services/context";

export interface RouteContext extends ServiceContext, SocketContext {
  trustedProxyCount: number;
}
