import type { Context, MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

import type { WebApp, WebAsset } from "./web-assets";

const IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable";

function isAccepted(c: Context, header: "Accept" | "Accept-Encoding", value: string): boolean {
  return accepts(c, { header, supports: [value], default: "" }) === value;
}

/** Uptime monitors often accept HTML, and must still reach the real health check. */
function isPageRequest(c: Context): boolean {
  return c.req.path === "/" || (c.req.path !== "/health" && isAccepted(c, "Accept", "text/html"));
}

function sendAsset(c: Context, asset: WebAsset): Response {
  c.header("Content-Type", asset.contentType);
  c.header("Cache-Control", asset.isImmutable ? IMMUTABLE_CACHE_CONTROL : "no-cache");
  c.header("Vary", "Accept-Encoding", { append: true });
  for (const [encoding, content] of asset.compressedContent) {
    if (isAccepted(c, "Accept-Encoding", encoding)) {
      return c.body(content, 200, { "Content-Encoding": encoding });
    }
  }
  return c.body(asset.content);
}

/** Serves the app's files, and its index page for every navigation, also to a path of the API. */
export function serveWebApp(webApp: WebApp): MiddlewareHandler {
  return async (c, next) => {
    if (c.req.method !== "GET" && c.req.method !== "HEAD") return next();

    const asset = webApp.assetsByPath.get(c.req.path);
    if (asset) return sendAsset(c, asset);
    if (!isPageRequest(c)) return next();

    c.header("Vary", "Accept", { append: true });
    return sendAsset(c, webApp.indexPage);
  };
}
