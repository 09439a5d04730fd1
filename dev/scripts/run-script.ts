import { type DevServer, getDatabaseUrl, startDevServer } from "../api";

const DEFAULT_API_PORT = 3000;

export function startSeededServer(webDirectory?: string): Promise<DevServer> {
  const port = Number(process.env.PORT ?? DEFAULT_API_PORT);
  return startDevServer({ databaseUrl: getDatabaseUrl(), port, seedDemoGroup: true, webDirectory });
}

/** Prints a failure as one message without a stack trace, and runs the "exit" handlers on a signal. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit());
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
