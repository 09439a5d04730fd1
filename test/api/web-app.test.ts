import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, describe, expect, it } from "vitest";

import { createOwnedGroup } from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const INDEX_HTML = "<!doctype html><title>Potright</title>";
const BUNDLE_PATH = `/_expo/entry-${"0123456789abcdef".repeat(2)}.js`;
const BUNDLE_SOURCE = "export const answer = 42;\n".repeat(100);
const ALLOWED_ORIGIN = "https://app.example.com";
const BROWSER_HEADERS = { Accept: "text/html,application/xhtml+xml,*/*;q=0.8" };

const webDirectory = await mkdtemp(join(tmpdir(), "potright-web-"));
await mkdir(join(webDirectory, "_expo"));
await writeFile(join(webDirectory, "index.html"), INDEX_HTML);
await writeFile(join(webDirectory, BUNDLE_PATH), BUNDLE_SOURCE);
afterAll(() => rm(webDirectory, { recursive: true }));

const server = await startTestServer({ webDirectory, allowedOrigins: [ALLOWED_ORIGIN] });
afterAll(server.stop);
const { owner, group } = await createOwnedGroup(server.url);

describe("GET /groups/:id", () => {
  it("gives a browser's navigation the app, which must be revalidated", async () => {
    const response = await fetch(`${server.url}/groups/${group.id}`, { headers: BROWSER_HEADERS });

    expect(await response.text()).toBe(INDEX_HTML);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "cache-control": "no-cache",
      vary: "Accept, Accept-Encoding",
    });
  });

  it("gives an API call compressed JSON, which must not be stored", async () => {
    const { data, headers } = await owner.sendRequest("GET", `/groups/${group.id}`);

    expect(data.group.id).toBe(group.id);
    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "content-encoding": "gzip",
      vary: "Accept, Accept-Encoding",
    });
  });
});

it("gives a monitor that accepts HTML the real health check", async () => {
  const response = await fetch(`${server.url}/health`, { headers: BROWSER_HEADERS });

  expect(await response.json()).toEqual({ api: "potright", data: null });
});

describe("a hashed asset", () => {
  it("is immutable", async () => {
    const response = await fetch(server.url + BUNDLE_PATH);

    expect(response.headers.get("Cache-Control")).toBe("public, max-age=31536000, immutable");
  });

  it.each([
    ["gzip, br", "br"],
    ["gzip, br;q=0", "gzip"],
    ["identity", null],
  ])("is sent for Accept-Encoding %s as %s", async (acceptedEncodings, expectedEncoding) => {
    const response = await fetch(server.url + BUNDLE_PATH, {
      headers: { "Accept-Encoding": acceptedEncodings },
    });

    expect(response.headers.get("Content-Encoding")).toBe(expectedEncoding);
    expect(await response.text()).toBe(BUNDLE_SOURCE);
  });

  it("is a 404 instead of the index page when it is missing", async () => {
    expect((await fetch(`${server.url}/_expo/missing.js`)).status).toBe(404);
  });
});

it.each(["/", "/health", "/groups"])("sets the security headers on %s", async (path) => {
  const { headers } = await fetch(server.url + path);

  expect(Object.fromEntries(headers)).toMatchObject({
    "content-security-policy": expect.stringContaining("default-src 'self'"),
    "x-content-type-options": "nosniff",
    "x-frame-options": "DENY",
  });
});

describe.each(["OPTIONS", "GET"])("a cross-origin %s", (method) => {
  it.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ["https://other.example.com", null],
  ])("from %s is allowed for %s", async (origin, expectedOrigin) => {
    const { headers } = await fetch(`${server.url}/groups`, {
      method,
      headers: { Origin: origin },
    });

    expect(headers.get("Access-Control-Allow-Origin")).toBe(expectedOrigin);
  });
});
