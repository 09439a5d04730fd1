import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp } from "node:fs/promises";
import path from "node:path";

const DEV_DIRECTORY = path.resolve(__dirname, "..");
const APP_PUBLIC_DIRECTORY = path.resolve(DEV_DIRECTORY, "../apps/mobile/public");

export const DEV_WEB_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

/** Runs the Expo CLI on the dev project until it exits, and rejects if it fails. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  // Expo only reads the HTML template from inside the project that it runs.
  await cp(APP_PUBLIC_DIRECTORY, path.join(DEV_DIRECTORY, "public"), { recursive: true });
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      // Without a terminal there is nobody to use DevTools, which Expo would try to download.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
      ...env,
    },
  });
  process.once("exit", () => child.kill());
  await once(child, "exit");
  if (child.exitCode)
    throw new Error(`"expo ${args.join(" ")}" exited with code ${child.exitCode}`);
}

/** Writes an optimised web build of the dev entry to DEV_WEB_DIRECTORY. */
export function buildDevWebApp(): Promise<void> {
  return runExpo(["export", "--platform", "web"]);
}
