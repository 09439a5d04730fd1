import { expect, test, vi } from "vitest";

import { buildClosedGame } from "../api/helpers/builders";
import { dropReply, failWithCode } from "./helpers/intercept-requests";
import {
  advanceTime,
  createSharedGroup,
  reconnectPhone,
  saveResult,
  startGame,
} from "./helpers/scenario";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** The editor queues a start and two results offline, and is demoted before they are sent. */
async function demoteWithQueuedWrites() {
  const scenario = await createSharedGroup();
  const { owner, editor, group } = scenario;
  editor.backend.setOnline(false);
  await startGame(editor);
  const results = [await saveResult(editor), await saveResult(editor)];
  await owner.engine.setMemberCanEdit(group.id, editor.user.id, false);
  await reconnectPhone(editor);
  return { ...scenario, results };
}

test("a write whose reply is lost applies once, and gets no false 403", async () => {
  const { owner, editor, group } = await createSharedGroup();
  await editor.launchApp();
  await advanceTime();
  editor.backend.interceptOnce("writeGame", dropReply);
  const result = await saveResult(editor);
  await advanceTime(0);

  await owner.engine.setMemberCanEdit(group.id, editor.user.id, false);
  const { version } = owner.group;
  await advanceTime();

  expect(editor.backend.requestLog.filter((name) => name === "writeGame")).toHaveLength(2);
  expect(editor.group).toMatchObject({ closedGames: [result], version });
  expect(editor.noticeTypes).toEqual([]);
});

// A save writes the entry, the chunk and the header, then removes the old chunk and the entry.
test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
  "a write arrives once when the app is killed at kill point %i",
  async (killPointIndex) => {
    const { owner, editor, group } = await createSharedGroup();
    const { id } = await saveResult(editor, { durationMin: 1 });
    await advanceTime();
    const { version } = owner.group;
    const result = buildClosedGame(group, { id, durationMin: 2 });

    editor.scheduleKill(killPointIndex);
    void editor.engine.saveGame(group.id, result, editor.group.getWriteId(id));
    await advanceTime();
    expect(editor.isRunning).toBe(false);

    editor.backend.setOnline(false);
    await editor.launchApp();
    expect(editor.group.closedGames).toEqual([result]);

    await reconnectPhone(editor);
    expect(owner.group).toMatchObject({ closedGames: [result], version: version + 1 });
    expect(editor.storage.findKeys(":outbox:")).toEqual([]);
  },
);

test("writes arrive in order after weeks offline", async () => {
  const { owner, editor } = await createSharedGroup();
  editor.backend.setOnline(false);
  const { id } = await saveResult(editor, { id: await startGame(editor), durationMin: 1 });
  const correction = await saveResult(editor, { id, durationMin: 2 });

  editor.killApp();
  vi.setSystemTime(Date.now() + 8 * WEEK_MS);
  await editor.launchApp();
  await reconnectPhone(editor);

  expect(owner.group).toMatchObject({ closedGames: [correction], overwrittenResults: [] });
});

test("a write that the server can never take goes to Not saved, and the queue continues", async () => {
  const { owner, editor } = await createSharedGroup();
  editor.backend.setOnline(false);
  const invalidResult = await saveResult(editor, { gamesPlayed: 0 });
  const validResult = await saveResult(editor);

  await reconnectPhone(editor);

  expect(owner.group.closedGames).toEqual([validResult]);
  expect(editor.snapshot.rejectedGames).toMatchObject([
    { game: invalidResult, errorCode: "invalid_request" },
  ]);
  expect(editor.noticeTypes).toEqual(["gameRejected"]);
});

test.each(["internal_error", "unavailable", "rate_limited"])(
  "a write that gets %s is retried",
  async (code) => {
    const { owner, editor } = await createSharedGroup();
    editor.backend.interceptOnce("writeGame", failWithCode(code));

    const result = await saveResult(editor);
    await advanceTime();

    expect(owner.group.closedGames).toEqual([result]);
  },
);

test("a 403 in mid-queue reverts the writes, raises one notice and lists the results under Not saved", async () => {
  const { editor, results } = await demoteWithQueuedWrites();

  expect(editor.group).toMatchObject({ role: "viewer", openGame: null, closedGames: [] });
  expect(editor.noticeTypes).toEqual(["editRightsLost"]);
  expect(editor.snapshot.rejectedGames.map(({ game }) => game)).toEqual(results);
  expect(editor.snapshot.status).toMatchObject({ isOffline: false, pendingWriteCount: 0 });
});

test("a result saved just after a demotion goes to Not saved", async () => {
  const { owner, editor, group } = await createSharedGroup();
  await owner.engine.setMemberCanEdit(group.id, editor.user.id, false);
  await advanceTime();

  const game = await saveResult(editor);
  await advanceTime();

  expect(editor.snapshot.rejectedGames).toMatchObject([{ game, errorCode: "forbidden" }]);
});

test("Retry sends only the chosen result, also after a relaunch", async () => {
  const { owner, editor, group, results } = await demoteWithQueuedWrites();
  await owner.engine.setMemberCanEdit(group.id, editor.user.id, true);
  await editor.launchApp();

  await editor.engine.retryRejectedGame(editor.snapshot.rejectedGames[0].writeId);
  await advanceTime();

  expect(owner.group.closedGames).toEqual([results[0]]);
  expect(editor.snapshot.rejectedGames).toMatchObject([{ game: results[1] }]);
});

test("a Retry that is refused again returns to Not saved with a new notice", async () => {
  const { editor } = await demoteWithQueuedWrites();

  await editor.engine.retryRejectedGame(editor.snapshot.rejectedGames[0].writeId);
  await advanceTime();

  expect(editor.snapshot.rejectedGames).toHaveLength(2);
  expect(editor.noticeTypes).toEqual(["editRightsLost", "editRightsLost"]);
});

test("Discard removes the result permanently", async () => {
  const { editor, results } = await demoteWithQueuedWrites();

  await editor.engine.discardRejectedGame(editor.snapshot.rejectedGames[0].writeId);
  await editor.launchApp();

  expect(editor.snapshot.rejectedGames).toMatchObject([{ game: results[1] }]);
});
