import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal` and returns the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export interface ProductionBundle {
  directory: string;
  entryPath: string;
  remove: () => Promise<void>;
}

/** Builds the production API into a temporary directory outside the checkout. */
export async function buildProductionBundle(): Promise<ProductionBundle> {
  const directory = await mkdtemp(path.join(tmpdir(), "potright-api-"));
  await promisify(execFile)("npm", [
    "run",
    "build",
    "-w",
    "@potright/api",
    "--",
    "--outdir",
    directory,
  ]);
  return {
    directory,
    entryPath: path.join(directory, "main.mjs"),
    remove: () => rm(directory, { recursive: true }),
  };
}

/** Runs Node with `args` and waits for a JSON line with a `port` on its standard output. */
export async function startServerProcess(
  args: string[],
  options: { cwd?: string; env: Record<string, string> },
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, { ...options, stdio: ["ignore", "pipe", "inherit"] });
  const exited = once(child, "exit");
  async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    port = JSON.parse(line).port;
    if (port) break;
  }
  if (!port) throw new Error("The server process exited before it listened");
  // An unread pipe would fill up and block the server's log.
  child.stdout.resume();
  return { url: `http://127.0.0.1:${port}`, child, stop };
}

export function startProductionServer(
  bundle: ProductionBundle,
  databaseUrl: string,
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  return startServerProcess([bundle.entryPath], {
    cwd: bundle.directory,
    env: { DATABASE_URL: databaseUrl, HOST: "127.0.0.1", PORT: "0", ...settings },
  });
}
