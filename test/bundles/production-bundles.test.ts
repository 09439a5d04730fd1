import { execFile } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

const EXPORT_TIMEOUT_MS = 30 * 60_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "potright-bundles-"));

beforeAll(async () => {
  const args = ["expo", "export", "--source-maps", "--output-dir", outputDirectory];
  // Compiling to bytecode catches syntax that Hermes rejects, but Linux has that compiler for x64 only.
  if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");
  await promisify(execFile)("npx", args, {
    cwd: path.resolve(import.meta.dirname, "../../apps/mobile"),
    env: { ...process.env, NODE_ENV: "production", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  });
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

function readBundleFiles(platform: string, namePattern: RegExp): string[] {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => namePattern.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"));
}

describe.each(["web", "ios", "android"])("the production bundle for %s", (platform) => {
  const listSources = () =>
    readBundleFiles(platform, /\.map$/).flatMap((text) => JSON.parse(text).sources);

  test("contains the app's screens", () => {
    expect(listSources()).toContain("/apps/mobile/features/games/games-screen.tsx");
  });

  test("contains no module from dev/ or test/", () => {
    expect(listSources().filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });

  test("contains no test login", () => {
    expect(
      readBundleFiles(platform, /\.(js|hbc)$/)
        .join()
        .match(/Test user|test-user|dev\/identity-token/g),
    ).toBeNull();
  });
});
