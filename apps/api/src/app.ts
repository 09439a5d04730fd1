import { Hono } from "hono";

import { sendRefusal } from "./envelope";
import { createErrorHandler } from "./middleware/error-handler";
import { logRequests } from "./middleware/request-log";
import { allowOrigins, setSecurityHeaders } from "./middleware/response-headers";
import { createApiRoutes } from "./routes";
import type { RouteContext } from "./routes/context";
import { serveWebApp } from "./web/serve-web-app";
import { loadWebApp } from "./web/web-assets";

export interface AppOptions {
  /** The other origins whose pages may call the API. */
  allowedOrigins: string[] | "*";
  /** The other origins that the web app may call. */
  webConnectOrigins: string[];
  /** The exported web app. Without it, only the API is served. */
  webDirectory?: string;
  /** Public routes that an entry point serves beside the API. */
  additionalRoutes?: Hono;
}

export async function createApp(context: RouteContext, options: AppOptions): Promise<Hono> {
  const app = new Hono()
    .onError(createErrorHandler(context.logger))
    .notFound((c) => sendRefusal(c, { code: "route_not_found" }));
  app.use(logRequests(context.logger));
  app.use(setSecurityHeaders(options.webConnectOrigins));
  app.use(allowOrigins(options.allowedOrigins));
  if (options.webDirectory) app.use(serveWebApp(await loadWebApp(options.webDirectory)));
  if (options.additionalRoutes) app.route("/", options.additionalRoutes);
  app.route("/", createApiRoutes(context));
  return app;
}
