import { runExpo } from "./expo-cli";
import { runScript, startSeededServer } from "./run-script";

async function startBackend(): Promise<Record<string, string>> {
  if (process.env.BACKEND === "memory") return { EXPO_PUBLIC_DEV_BACKEND: "memory" };
  const { url } = await startSeededServer();
  console.log(`The API is running at ${url}`);
  return { EXPO_PUBLIC_DEV_API_PORT: new URL(url).port };
}

runScript(async () => {
  await runExpo(["start", ...process.argv.slice(2)], await startBackend());
  process.exit();
});
