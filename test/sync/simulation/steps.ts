import { advanceTime } from "../helpers/scenario";
import { USER_ACTIONS } from "./user-actions";
import type { Device, World } from "./world";

const PACKET_FAULT_RATE = 0.1;
const EVENT_FAULT_RATE = 0.4;
const HOUR_MS = 60 * 60 * 1000;
const CLOCK_OFFSETS_HOURS = [0, 1, -1, 365 * 24, -365 * 24];

function pickByWeight<Item extends { weight: number }>(world: World, items: readonly Item[]): Item {
  return world.pickItem(items.flatMap((item) => Array.from({ length: item.weight }, () => item)));
}

function runUserAction(world: World, device: Device) {
  // Not awaited: the action never settles when the app is killed during its disk write.
  if (device.phone.group) void pickByWeight(world, USER_ACTIONS).runAction(world, device);
}

function deliverSomePackets(world: World) {
  return world.deliverPackets(world.random.nextInteger(1, 16), PACKET_FAULT_RATE);
}

function advanceClock({ random }: World) {
  return advanceTime(random.nextInteger(1, 3000));
}

function broadcastSocketMessage(world: World) {
  return world.broadcastCursor(
    world.pickItem(["heartbeat", "game.changed"] as const),
    EVENT_FAULT_RATE,
  );
}

function toggleNetwork({ random }: World, { phone }: Device) {
  const isOnline = random.nextBoolean(0.6);
  phone.backend.setOnline(isOnline);
  if (random.nextBoolean(0.5)) phone.engine.reportNetworkState(isOnline);
}

function killApp({ random }: World, { phone }: Device) {
  if (random.nextBoolean(0.2)) phone.killApp();
  else phone.scheduleKill(random.nextInteger(0, 9));
}

async function changeEditRights({ admin, group, editorIds, random, pickItem }: World) {
  await admin.setMemberCanEdit(group.id, pickItem(editorIds), random.nextBoolean(0.5));
}

function switchToRandomUser(world: World, device: Device) {
  return world.switchUser(device, world.pickItem(world.subjects));
}

async function expireSession({ server }: World, { phone }: Device) {
  // Rejects when the session has already expired without the phone noticing.
  await Promise.allSettled([server.bindToken(phone.sessionToken).deleteSession()]);
}

function setWrongClock({ pickItem }: World, { phone }: Device) {
  phone.setClockOffset(pickItem(CLOCK_OFFSETS_HOURS) * HOUR_MS);
}

const STEPS: { weight: number; runStep: (world: World, device: Device) => unknown }[] = [
  { weight: 32, runStep: runUserAction },
  { weight: 32, runStep: deliverSomePackets },
  { weight: 10, runStep: advanceClock },
  { weight: 7, runStep: broadcastSocketMessage },
  { weight: 5, runStep: toggleNetwork },
  { weight: 7, runStep: killApp },
  { weight: 2, runStep: changeEditRights },
  { weight: 2, runStep: switchToRandomUser },
  { weight: 1, runStep: expireSession },
  { weight: 2, runStep: setWrongClock },
];

export async function runRandomStep(world: World) {
  await pickByWeight(world, STEPS).runStep(world, world.pickItem(world.devices));
  await advanceTime(0);
}
