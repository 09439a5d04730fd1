import assert from "node:assert/strict";

import type { Backend } from "@potright/client";
import { createSeededRandom } from "@potright/dev/demo/seeded-random";
import { type ClosedGame, type GroupPull, sortNewestFirst } from "@potright/domain";
import { vi } from "vitest";

import { advanceTime } from "../helpers/scenario";
import { listVisibleResults } from "./result-tracker";
import { runRandomStep } from "./steps";
import { createWorld, type Device, type World } from "./world";

const STEPS_PER_PHASE = 40;
const MAX_HEALING_ROUNDS = 10;
const MAX_PACKETS_PER_ROUND = 2000;

/** A user never stops seeing their own result, also offline and right after a relaunch. */
function assertOwnResultsVisible(world: World, { phone, sessionKey }: Device) {
  const lostResults = world.tracker
    .findLostResults(listVisibleResults(phone.snapshot))
    .filter((result) => result.sessionKey === sessionKey)
    // A kept result can be under "Not saved" on the phone that kept it. The final check covers it.
    .filter(({ game }) => !world.keptDurations.has(game.durationMin));
  assert.deepEqual(lostResults, [], "A result disappeared from the phone that saved it");
}

function assertEqualToServer({ phone }: Device, { group, records }: GroupPull) {
  const games = records.map(({ game }) => game);
  const openGames = games.filter((game) => game.state === "open");
  assert.ok(openGames.length <= 1, "The group has several open games");
  const { players, openGame, closedGames, overwrittenResults } = phone.group;
  assert.deepEqual(
    { players, openGame, closedGames, overwrittenResults: new Set(overwrittenResults) },
    {
      players: group.players,
      openGame: openGames[0] ?? null,
      closedGames: sortNewestFirst(games.filter((game) => game.state === "closed")),
      overwrittenResults: new Set(records.flatMap(({ overwritten }) => overwritten)),
    },
    "A phone differs from the server",
  );
}

function isSignedIn({ phone }: Device): boolean {
  return phone.isRunning && phone.sessionManager.getState().status === "signedIn";
}

async function launchStoppedDevices(world: World) {
  for (const device of world.devices) {
    if (!isSignedIn(device)) await world.launchDevice(device);
  }
}

async function runFaultPhase(world: World) {
  for (let stepIndex = 0; stepIndex < STEPS_PER_PHASE; stepIndex += 1) {
    await runRandomStep(world);
    await launchStoppedDevices(world);
    for (const device of world.devices) assertOwnResultsVisible(world, device);
  }
}

function isIdle(device: Device): boolean {
  if (!isSignedIn(device)) return false;
  const { isOffline, pendingWriteCount } = device.phone.snapshot.status;
  return !isOffline && pendingWriteCount === 0;
}

/** Runs without faults until every outbox is empty. The engines get only time and heartbeats. */
async function waitUntilIdle(world: World) {
  for (let round = 0; round < MAX_HEALING_ROUNDS; round += 1) {
    await launchStoppedDevices(world);
    await world.deliverPackets(MAX_PACKETS_PER_ROUND, 0);
    const cursor = await world.broadcastCursor("heartbeat", 0);
    // A phone whose socket is down misses the heartbeat, and needs time for its next poll.
    await advanceTime();
    await world.deliverPackets(MAX_PACKETS_PER_ROUND, 0);
    if (world.devices.every(isIdle) && cursor === (await world.fetchCursor())) return;
  }
  assert.fail("An outbox did not drain after the faults ended");
}

/** Ends all faults, lets each past user of each phone send their outbox, and checks the outcome. */
async function endFaultsAndVerify(world: World) {
  for (const { phone } of world.devices) {
    phone.scheduleKill(Infinity);
    phone.backend.setOnline(true);
  }
  await waitUntilIdle(world);

  const rejectedResults: ClosedGame[] = [];
  for (const device of world.devices) {
    for (const subject of new Set([device.subject, ...device.usedSubjects])) {
      if (subject !== device.subject) await world.switchUser(device, subject);
      await waitUntilIdle(world);
      rejectedResults.push(...device.phone.snapshot.rejectedGames.map(({ game }) => game));
    }
  }

  const serverPull = await world.admin.pullGroup(world.group.id, null);
  for (const device of world.devices) {
    assertEqualToServer(device, serverPull);
    // No packet is delivered after this launch, so the second check is of the stored data.
    await device.phone.launchApp();
    assertEqualToServer(device, serverPull);
  }
  const visibleResults = [
    ...listVisibleResults(world.devices[0].phone.snapshot),
    ...rejectedResults,
  ];
  assert.deepEqual(world.tracker.findLostResults(visibleResults), [], "A saved result was lost");
}

/**
 * Runs one seed under fake timers, and throws when an invariant fails. With `createBackup`, the
 * server loses the second of three phases. Returns the number of saved results.
 */
export async function runSimulation(
  server: Backend,
  seed: number,
  createBackup?: () => () => void,
) {
  const world = await createWorld(server, seed);
  const jitterSource = createSeededRandom(-seed);
  const mathRandom = vi.spyOn(Math, "random").mockImplementation(() => jitterSource.nextFloat());
  try {
    await waitUntilIdle(world);

    await runFaultPhase(world);
    const restoreBackup = createBackup?.();
    await runFaultPhase(world);
    if (restoreBackup) {
      restoreBackup();
      // Only a cache can refill the server. Sign-out clears it, and only the owner is sure of rights.
      world.tracker.restrictChecks(
        ({ subject, sessionKey }) =>
          subject === world.ownerSubject &&
          world.devices.some((device) => device.sessionKey === sessionKey),
      );
    }
    await runFaultPhase(world);

    await endFaultsAndVerify(world);
    return world.tracker.countSaves();
  } finally {
    for (const { phone } of world.devices) phone.killApp();
    mathRandom.mockRestore();
  }
}
