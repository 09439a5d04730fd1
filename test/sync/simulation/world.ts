import type { Backend } from "@potright/client";
import { createSeededRandom } from "@potright/dev/demo/seeded-random";
import type { SocketMessage } from "@potright/domain";

import { buildGroup } from "../../api/helpers/builders";
import { createPhone } from "../helpers/phone";
import { advanceTime } from "../helpers/scenario";
import { createNetwork } from "./network";
import { createResultTracker } from "./result-tracker";

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Device = World["devices"][number];

/** One group with an owner on two phones and two editors on one each. */
export async function createWorld(server: Backend, seed: number) {
  const random = createSeededRandom(seed);
  const network = createNetwork(server, random);
  const subjects = ["owner", "editor-1", "editor-2"].map((name) => `${name}-${seed}`);
  const [ownerSubject, ...editorSubjects] = subjects;

  /** The owner's direct connection, which no fault affects. */
  const admin = server.bindToken(
    (await server.createSession({ identityToken: ownerSubject })).token,
  );
  const group = buildGroup();
  await admin.createGroup(group, random.nextId());
  const { sharing } = await admin.pullGroup(group.id, null);
  const editorIds: string[] = [];
  for (const identityToken of editorSubjects) {
    const { token, user } = await server.createSession({ identityToken });
    await server.bindToken(token).subscribeToGroup(sharing.shareCode);
    await admin.setMemberCanEdit(group.id, user.id, true);
    editorIds.push(user.id);
  }

  const devices = [ownerSubject, ...subjects].map((subject) => ({
    phone: createPhone(network.createLink(), { createId: () => random.nextId() }),
    subject,
    usedSubjects: new Set([subject]),
    sessionKey: {},
    /** Submits the entry form that is open on this device. */
    submitForm: null as (() => Promise<void>) | null,
  }));

  /** Launches the app, signs in when it asks, and opens the group. */
  async function launchDevice({ phone, subject }: (typeof devices)[number]) {
    await phone.launchApp();
    if (phone.sessionManager.getState().status === "signedOut") {
      await phone.sessionManager.signIn({ identityToken: subject });
    }
    phone.engine.watchGroup(group.id);
  }

  async function switchUser(device: (typeof devices)[number], subject: string) {
    const { phone } = device;
    phone.scheduleKill(Infinity);
    await phone.sessionManager.signOut();
    Object.assign(device, { subject, sessionKey: {}, submitForm: null });
    device.usedSubjects.add(subject);
    await phone.sessionManager.signIn({ identityToken: subject });
    phone.engine.watchGroup(group.id);
  }

  async function fetchCursor() {
    const [{ cursor }] = await admin.listGroups();
    return cursor;
  }

  async function broadcastCursor(type: SocketMessage["type"], faultRate: number) {
    const cursor = await fetchCursor();
    network.broadcastMessage({ type, groupId: group.id, cursor }, faultRate);
    return cursor;
  }

  async function deliverPackets(maxCount: number, faultRate: number) {
    await advanceTime(0);
    for (let index = 0; index < maxCount && network.hasPackets(); index += 1) {
      await network.deliverPacket(faultRate);
      await advanceTime(0);
    }
  }

  return {
    server,
    admin,
    random,
    group,
    subjects,
    ownerSubject,
    editorIds,
    devices,
    tracker: createResultTracker(),
    /** The results that some user chose to keep as a separate game, by `durationMin`. */
    keptDurations: new Set<number>(),
    nextDurationMin: 1,
    pickItem: <Item>(items: readonly Item[]): Item | undefined =>
      items[random.nextInteger(0, items.length - 1)],
    launchDevice,
    switchUser,
    fetchCursor,
    broadcastCursor,
    deliverPackets,
  };
}
