import { expect, test } from "vitest";

import { createScenario } from "./helpers/scenario";
import VERSION_1 from "./helpers/storage-version-1.json";

const ANN_ID = "aaaaaaaa-0000-4000-8000-000000000000";
const BEN_ID = "bbbbbbbb-0000-4000-8000-000000000000";

// The fixture is what the first release leaves on a device. It must never be edited.
async function launchOfflineOnVersion1() {
  const { launchPhone } = createScenario();
  const phone = await launchPhone();
  phone.backend.setOnline(false);
  for (const area of ["storage", "keychain"]) {
    for (const [key, value] of Object.entries(VERSION_1[area]))
      await phone[area].setItem(key, JSON.stringify(value));
  }
  await phone.launchApp();
  return phone;
}

test("version 1 restores the session", async () => {
  const { user } = await launchOfflineOnVersion1();

  expect(user).toEqual({ id: "user-1", displayName: "Ada" });
});

test("version 1 restores every field of a cached result", async () => {
  const { group } = await launchOfflineOnVersion1();

  expect(group.closedGames[1]).toEqual({
    id: "game-1",
    state: "closed",
    startedAt: "2026-12-31T21:00:00-08:00",
    durationMin: 240,
    guestCount: 1,
    gamesPlayed: 3,
    betPerPlayer: 500,
    guestRebuy: 250,
    entries: [
      { playerId: ANN_ID, absent: false, gain: 1750, rebuy: 1000 },
      { playerId: BEN_ID, absent: true, gain: 0, rebuy: 0 },
    ],
  });
});

test("version 1 restores the open game, tombstones and overwritten results", async () => {
  const { group } = await launchOfflineOnVersion1();

  expect(group.openGame).toEqual({
    id: "game-4",
    state: "open",
    startedAt: "2027-01-08T20:00:00+01:00",
  });
  expect(["game-2", "game-3"].map(group.getWriteId)).toEqual(["write-2", "write-3"]);
  expect(group.overwrittenResults).toMatchObject([
    {
      writeId: "lost-1",
      game: {
        id: "game-2",
        entries: [
          { gain: 0, rebuy: 0 },
          { gain: 1000, rebuy: 0 },
        ],
      },
    },
  ]);
});

test("version 1 restores every type of queued write", async () => {
  const { snapshot } = await launchOfflineOnVersion1();

  expect(snapshot.groups).toMatchObject([
    {
      name: "Aces",
      role: "owner",
      sharing: { shareCode: "ABCD2345" },
      players: [{ id: BEN_ID }, { id: ANN_ID }],
      closedGames: [{ id: "game-5" }, { id: "game-1" }],
    },
  ]);
  expect(snapshot.rejectedGames).toMatchObject([
    { groupName: "Old table", errorCode: "group_deleted", game: { id: "game-6" } },
  ]);
  expect(snapshot.status).toMatchObject({ pendingWriteCount: 5, hasLoadedGroups: true });
});
