import { randomUUID } from "node:crypto";

import { createMemoryBackend, createMemoryServer } from "@potright/dev/memory-backend";
import { expect, onTestFinished, test, vi } from "vitest";

import { startTestServer } from "../api/helpers/test-server";
import { createSubjectHttpBackend } from "./helpers/backend-targets";
import { createBackup } from "./helpers/scenario";
import { runSimulation } from "./simulation/run-simulation";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 300);
const POSTGRES_SEED_COUNT = Math.ceil(SEED_COUNT / 50);
const TIMEOUT_MS = 60_000 + SEED_COUNT * 500;

async function expectSeedsToPass(seedCount, runSeed) {
  vi.useFakeTimers({
    toFake: ["Date", "setTimeout", "clearTimeout", "setInterval", "clearInterval"],
  });
  onTestFinished(() => void vi.useRealTimers());
  const failures = [];
  let saveCount = 0;
  for (let seed = FIRST_SEED; seed < FIRST_SEED + seedCount; seed += 1) {
    try {
      saveCount += await runSeed(seed);
    } catch (error) {
      failures.push(`Seed ${seed}: ${error.stack}`);
    }
  }
  console.info(`${seedCount} seeds, ${failures.length} failed, ${saveCount} saved results`);
  expect(failures).toEqual([]);
  expect(saveCount).toBeGreaterThan(seedCount);
}

test("no saved result is lost on the memory backend", { timeout: TIMEOUT_MS }, async () => {
  await expectSeedsToPass(SEED_COUNT, (seed) => {
    const server = createMemoryServer({ getNowMs: () => Date.now(), createId: randomUUID });
    const hasRestore = seed % 5 === 0;
    return runSimulation(
      createMemoryBackend(server),
      seed,
      hasRestore ? () => createBackup(server) : undefined,
    );
  });
});

test("no saved result is lost on the API with PostgreSQL", { timeout: TIMEOUT_MS }, async () => {
  const server = await startTestServer({ clock: { now: () => Date.now() } });
  onTestFinished(() => server.stop());
  const backend = createSubjectHttpBackend(server.url);

  await expectSeedsToPass(POSTGRES_SEED_COUNT, (seed) => runSimulation(backend, seed));
});
