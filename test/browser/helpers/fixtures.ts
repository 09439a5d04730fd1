import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";
import { DEV_WEB_DIRECTORY } from "@potright/dev/scripts/expo-cli";

import { startTestServer, type TestServer } from "../../api/helpers/test-server";

interface Fixtures {
  /** The real API with the web app, on an empty database of this test's own. */
  server: TestServer;
  /** Opens the app in another browser context, which stands for a second device. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on("weberror", (webError) => errors.push(webError.error()));
}

export const test = baseTest.extend<Fixtures & { seedDemoGroup: boolean }>({
  seedDemoGroup: [false, { option: true }],
  server: async ({ seedDemoGroup }, provide) => {
    const server = await startTestServer({ seedDemoGroup, webDirectory: DEV_WEB_DIRECTORY });
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context }, provide) => {
    const uncaughtErrors: Error[] = [];
    collectErrors(context, uncaughtErrors);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
  openDevice: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      collectErrors(context, uncaughtErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
