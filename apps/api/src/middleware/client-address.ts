import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";

/** One IPv6 subscriber controls a whole /64 network, so all of it counts as one address. */
function normalizeAddress(address: string): string {
  if (!ipaddr.isValid(address)) return "unknown";
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}

/**
 * Returns the key for rate limits by address. Each proxy appends its peer to X-Forwarded-For, so
 * only the last `trustedProxyCount` items are beyond the client's control.
 */
export function getClientAddress(c: Context, trustedProxyCount: number): string {
  const forwardedAddresses = c.req.header("X-Forwarded-For")?.split(",") ?? [];
  const peerAddress = getConnInfo(c).remote.address ?? "";
  const address = [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount) ?? peerAddress;
  return normalizeAddress(address.trim());
}
