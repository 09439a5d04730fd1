import { randomUUID } from "node:crypto";

import { LIMITS } from "@potright/domain";
import { afterAll, afterEach, describe, expect, it } from "vitest";

import { createApiClient } from "./helpers/api-client";
import {
  buildClosedGame,
  buildGameWrite,
  buildGroup,
  buildGroupImport,
  buildOpenGame,
} from "./helpers/builders";
import { createOwnedGroup } from "./helpers/group-calls";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

const { owner, group } = await createOwnedGroup(server.url);
const initialGroups = await owner.fetchData("GET", "/groups");
const importPath = `/groups/${randomUUID()}/import`;

afterEach(async () => {
  expect(await owner.fetchData("GET", "/groups")).toEqual(initialGroups);
});

async function postRawBody(path, body, contentType = "application/json") {
  const headers = { Authorization: `Bearer ${owner.token}`, "Content-Type": contentType };
  const response = await fetch(server.url + path, {
    method: "POST",
    headers,
    body,
    duplex: "half",
  });
  return response.json();
}

describe("a refusal names the field", () => {
  it.each([
    ["a NUL", "A\0B"],
    ["half an emoji", "A\ud83d"],
    ["only spaces", "   "],
    ["41 characters", "x".repeat(41)],
    ["a number", 7],
  ])("of a group name that holds %s", async (_description, name) => {
    const response = await owner.sendRequest("POST", "/groups", {
      ...buildGroup(),
      writeId: randomUUID(),
      name,
    });

    expect(response).toMatchObject({
      status: 400,
      error: { code: "invalid_request", field: "name" },
    });
  });

  it.each([
    ["betPerPlayer", -1],
    ["betPerPlayer", 0.5],
    ["betPerPlayer", 1e12],
    ["guestCount", 11],
    ["gamesPlayed", 0],
    ["durationMin", 2 ** 31],
    ["startedAt", "2027-02-30T20:00:00Z"],
    ["startedAt", "2027-01-01T20:00:00Z\0"],
    ["entries", []],
    ["state", "deleted"],
    ["id", "1"],
  ])("of a game whose %s is %j", async (field, value) => {
    const write = buildGameWrite({ ...buildClosedGame(group), [field]: value });

    const { error } = await owner.sendRequest("POST", `/groups/${group.id}/games`, write);

    expect(error).toMatchObject({ code: "invalid_request", field: `game.${field}` });
  });

  it("of a game whose id differs from the path's", async () => {
    const request = { ...buildGameWrite(buildOpenGame()), groupId: group.id };

    const { error } = await owner.sendRequest("PATCH", `/games/${randomUUID()}`, request);

    expect(error).toMatchObject({ code: "invalid_request", field: "game.id" });
  });

  it.each(["%00", "%E0%A4%A", "1'--"])("of the path parameter %s", async (id) => {
    const { error } = await owner.sendRequest("GET", `/groups/${id}`);

    expect(error).toMatchObject({ code: "invalid_request", field: "id" });
  });

  it("of a missing query parameter", async () => {
    const { error } = await owner.sendRequest("DELETE", `/groups/${group.id}`);

    expect(error).toMatchObject({ code: "invalid_request", field: "writeId" });
  });

  it("of the first invalid game in an import", async () => {
    const content = buildGroupImport(5);
    content.games[3].entries[1].gain = -1;

    const { error } = await owner.sendRequest("POST", importPath, {
      writeId: randomUUID(),
      content,
    });

    expect(error).toMatchObject({
      code: "invalid_request",
      field: "content.games.3.entries.1.gain",
    });
  });
});

describe.each([
  ["a new group", "/groups"],
  ["an import", importPath],
  ["a sign-in", "/auth/session"],
])("the body of %s", (_call, path) => {
  it.each([
    ["empty", ""],
    ["truncated", '{"name":"Ann'],
    ["null", "null"],
    ["an array", "[]"],
    ["deeply nested", "[".repeat(30_000) + "]".repeat(30_000)],
    ["not UTF-8", new Uint8Array([0xff, 0xfe, 0x7b, 0x00])],
  ])("is refused when it is %s", async (_description, body) => {
    expect(await postRawBody(path, body)).toMatchObject({
      api: "potright",
      error: { code: "invalid_request" },
    });
  });

  it("is refused with another content type", async () => {
    const { error } = await postRawBody(path, "{}", "text/plain");

    expect(error).toMatchObject({ code: "invalid_request", field: "Content-Type" });
  });
});

it.each([
  ["a body over 64 KB", "/groups", () => " ".repeat(70_000)],
  ["a chunked body over 64 KB", "/groups", () => new Blob([" ".repeat(70_000)]).stream()],
  ["an import over the file limit", importPath, () => " ".repeat(LIMITS.importFileBytes + 1)],
  ["an import with a million items in one array", importPath, () => `[${"0,".repeat(1e6)}0]`],
])("refuses %s as too large", async (_description, path, createBody) => {
  expect((await postRawBody(path, createBody())).error.code).toBe("payload_too_large");
});

it.each([
  ["GET", "/nothing"],
  ["PUT", "/groups"],
])("answers %s %s with route_not_found", async (method, path) => {
  const response = await createApiClient(server.url).sendRequest(method, path);

  expect(response).toMatchObject({ status: 404, error: { code: "route_not_found" } });
});
