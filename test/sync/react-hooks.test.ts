import {
  SessionProvider,
  useGroup,
  useSessionState,
  useSyncEngine,
  useSyncStatus,
} from "@potright/client";
import { act, createElement } from "react";
import { create } from "react-test-renderer";
import { expect, test, vi } from "vitest";

import { buildGroup } from "../api/helpers/builders";
import { createScenario, createSharedGroup, saveResult } from "./helpers/scenario";

vi.stubGlobal("IS_REACT_ACT_ENVIRONMENT", true);
vi.stubGlobal("IS_REACT_NATIVE_TEST_ENVIRONMENT", true);

/** Returns an array that receives the value of `useValue` on each render. */
async function recordRenders({ sessionManager }, useValue) {
  const values = [];
  function Probe() {
    values.push(useValue());
    return null;
  }
  await act(async () =>
    create(createElement(SessionProvider, { sessionManager }, createElement(Probe))),
  );
  return values;
}

test("useGroup re-renders with a saved game", async () => {
  const { owner, group } = await createSharedGroup();
  const renders = await recordRenders(owner, function useShownGroup() {
    return useGroup(group.id);
  });

  const result = await act(() => saveResult(owner));

  expect(renders.at(-1).closedGames).toEqual([result]);
});

test("useGroup does not re-render for the status or for another group", async () => {
  const { owner, group } = await createSharedGroup();
  const renders = await recordRenders(owner, function useShownGroup() {
    return useGroup(group.id);
  });

  await act(async () => owner.engine.reportNetworkState(false));
  await act(() => owner.engine.createGroup(buildGroup()));

  expect(renders).toHaveLength(1);
});

test("a screen that is still mounted after sign-out keeps its engine", async () => {
  const { owner } = await createSharedGroup();
  const { engine } = owner;
  const renders = await recordRenders(owner, function useScreenValues() {
    return { status: useSessionState().status, engine: useSyncEngine() };
  });

  await act(() => owner.sessionManager.signOut());

  expect(renders.at(-1)).toEqual({ status: "signedOut", engine });
});

test("no render for the next user has the previous user's group", async () => {
  const { owner: phone, group } = await createSharedGroup();
  const renders = await recordRenders(phone, function useScreenValues() {
    return { userId: useSessionState().user?.id, group: useGroup(group.id) };
  });

  await act(() => phone.sessionManager.signOut());
  await act(() => phone.sessionManager.signIn({ identityToken: "outsider" }));

  const outsiderRenders = renders.filter(({ userId }) => userId === phone.user.id);
  expect(outsiderRenders.map((render) => render.group)).toEqual([undefined]);
});

test("useSyncStatus works before the first sign-in", async () => {
  const phone = await createScenario().launchPhone();

  expect(await recordRenders(phone, useSyncStatus)).toMatchObject([{ isOffline: false }]);
});
