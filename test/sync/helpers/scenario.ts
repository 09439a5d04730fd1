import { randomUUID } from "node:crypto";

import type { AuthenticatedBackend } from "@potright/client";
import { createMemoryBackend, createMemoryServer } from "@potright/dev/memory-backend";
import type { ClosedGame } from "@potright/domain";
import { onTestFinished, vi } from "vitest";

import { buildGroup, buildClosedGame } from "../../api/helpers/builders";
import { interceptRequests, type RequestInterceptor } from "./intercept-requests";
import { createPhone, type Phone } from "./phone";

/** Longer than any retry or poll delay, and shorter than the heartbeat interval. */
const SYNC_DURATION_MS = 6000;

export async function advanceTime(durationMs = SYNC_DURATION_MS) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

function createFaultyBackend(server: ReturnType<typeof createMemoryServer>) {
  const backend = createMemoryBackend(server);
  const interceptors = new Map<string, RequestInterceptor>();
  const requestLog: string[] = [];
  return {
    ...backend,
    requestLog,
    bindToken: (token: string) =>
      interceptRequests(backend.bindToken(token), (sendRequest, callName) => {
        requestLog.push(callName);
        return interceptors.get(callName)?.(sendRequest, callName) ?? sendRequest();
      }),
    /** Passes only the next request of `callName` through `interceptor`. */
    interceptOnce: (callName: keyof AuthenticatedBackend, interceptor: RequestInterceptor) =>
      interceptors.set(callName, (sendRequest) => {
        interceptors.delete(callName);
        return interceptor(sendRequest, callName);
      }),
  };
}

/** Starts a memory server under fake timers, for the duration of the current test. */
export function createScenario() {
  vi.useFakeTimers({ now: new Date("2027-01-08T19:00:00Z") });
  onTestFinished(() => void vi.useRealTimers());
  const server = createMemoryServer({ getNowMs: () => Date.now(), createId: randomUUID });

  async function launchPhone(options?: Parameters<typeof createPhone>[1]) {
    const phone = createPhone(createFaultyBackend(server), options);
    onTestFinished(phone.killApp);
    await phone.launchApp();
    return phone;
  }

  async function signInPhone(subject: string) {
    const phone = await launchPhone();
    await phone.sessionManager.signIn({ identityToken: subject });
    await advanceTime(0);
    return phone;
  }

  return { server, launchPhone, signInPhone };
}

/** An owner and an editor, both online and watching their group. */
export async function createSharedGroup() {
  const scenario = createScenario();
  const owner = await scenario.signInPhone("owner");
  const editor = await scenario.signInPhone("editor");
  const group = buildGroup();
  await owner.engine.createGroup(group);
  await advanceTime(0);
  await editor.engine.subscribeToGroup(owner.group.sharing.shareCode);
  await owner.engine.setMemberCanEdit(group.id, editor.user.id, true);
  owner.engine.watchGroup(group.id);
  editor.engine.watchGroup(group.id);
  await advanceTime();
  return { ...scenario, owner, editor, group };
}

/** Saves as the form does. With `fields.id`, it edits the version that the phone shows. */
export async function saveResult(phone: Phone, fields: Partial<ClosedGame> = {}) {
  const { group } = phone;
  const game = buildClosedGame(group, fields);
  await phone.engine.saveGame(group.id, game, group.getWriteId(game.id));
  return game;
}

export async function startGame(phone: Phone) {
  const gameId = randomUUID();
  await phone.engine.startGame(phone.group.id, gameId);
  return gameId;
}

export async function removeGame({ engine, group }: Phone, gameId: string) {
  const game = [group.openGame, ...group.closedGames].find((candidate) => candidate?.id === gameId);
  await engine.removeGame(group.id, game, group.getWriteId(gameId));
}

export async function reconnectPhone(phone: Phone<ReturnType<typeof createFaultyBackend>>) {
  phone.backend.setOnline(true);
  await advanceTime();
}

export function getOverwrittenGames(phone: Phone) {
  return phone.group.overwrittenResults.map(({ game }) => game);
}

/** Returns the function that restores the server's groups to their current state. */
export function createBackup({ state }: ReturnType<typeof createMemoryServer>) {
  const groups = structuredClone(state.groups);
  return () => {
    state.groups = structuredClone(groups);
  };
}
