import { createHttpBackend } from "@potright/client";
import { API_MARKER } from "@potright/domain";
import { afterEach, expect, test, vi } from "vitest";

import { buildGroupImport } from "../api/helpers/builders";
import { createPhone } from "./helpers/phone";
import { advanceTime, createSharedGroup, saveResult } from "./helpers/scenario";

const backend = createHttpBackend({ baseUrl: "https://api.potright.invalid" });
const client = backend.bindToken("token");

/** Stubs `fetch` with a success reply whose headers and body each take the given time. */
function stubSlowReply({ headersMs = 0, bodyMs = 0 }) {
  vi.useFakeTimers();
  vi.stubGlobal("fetch", async (_url, { signal }) => {
    const waitUnlessAborted = (delayMs) =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener("abort", () => reject(signal.reason));
      });
    await waitUnlessAborted(headersMs);
    return {
      status: 200,
      json: () => waitUnlessAborted(bodyMs).then(() => ({ api: API_MARKER, data: null })),
    };
  });
}

async function settleWithin(durationMs, request) {
  const [outcome] = await Promise.all([
    request.then(
      () => "success",
      ({ code }) => code,
    ),
    advanceTime(durationMs),
  ]);
  return outcome;
}

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test.each([
  ["a proxy's 404", () => new Response("Not Found", { status: 404 })],
  [
    "a gateway's JSON 404",
    () => Response.json({ error: { code: "group_deleted" } }, { status: 404 }),
  ],
  ["a proxy's 401", () => Response.json(null, { status: 401 })],
  ["a firewall's 403", () => new Response(null, { status: 403 })],
  ["a captive portal's 200", () => new Response("<html>Hotel Wi-Fi</html>")],
  ["a captive portal's JSON 200", () => Response.json({ data: null })],
])("%s means offline, and the group and the queued write stay", async (_, createResponse) => {
  const { owner } = await createSharedGroup();
  owner.killApp();
  vi.stubGlobal("fetch", async () => createResponse());
  const phone = createPhone(backend, { storage: owner.storage, keychain: owner.keychain });
  await phone.launchApp();

  const result = await saveResult(phone);
  await advanceTime();

  expect(phone.group).toMatchObject({ isMissingOnServer: false, closedGames: [result] });
  expect(phone.snapshot.status).toMatchObject({ isOffline: true, pendingWriteCount: 1 });
  expect(phone.noticeTypes).toEqual([]);
});

test.each([
  [422, "invalid_request"],
  [429, "unavailable"],
  [502, "unavailable"],
])("an unknown error code with status %i is treated as %s", async (status, code) => {
  const body = { api: API_MARKER, error: { code: "added_in_a_later_release", message: "" } };
  vi.stubGlobal("fetch", async () => Response.json(body, { status }));

  await expect(client.listGroups()).rejects.toMatchObject({ code });
});

test.each(["headersMs", "bodyMs"])(
  "an ordinary request is aborted when %s exceeds 10 seconds",
  async (phase) => {
    stubSlowReply({ [phase]: 11_000 });

    expect(await settleWithin(12_000, client.listGroups())).toBe("offline");
  },
);

test("an import may upload for minutes", async () => {
  stubSlowReply({ headersMs: 180_000 });
  const request = client.replaceGroup("group", { writeId: "write", content: buildGroupImport(1) });

  expect(await settleWithin(200_000, request)).toBe("success");
});

test("a pull may download for minutes", async () => {
  stubSlowReply({ bodyMs: 180_000 });

  expect(await settleWithin(200_000, client.pullGroup("group", "cursor"))).toBe("success");
});
