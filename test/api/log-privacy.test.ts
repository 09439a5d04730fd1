import { createLogger } from "@potright/api";
import { runQuery } from "@potright/dev/api";
import { afterAll, expect, it } from "vitest";

import { signIn } from "./helpers/api-client";
import { buildClosedGame, buildGroup } from "./helpers/builders";
import { addMember, createGroup, getShareCode, saveGame } from "./helpers/group-calls";
import { connectSocket } from "./helpers/group-socket";
import { startTestServer } from "./helpers/test-server";

let logText = "";
const logger = createLogger("info", { write: (line) => (logText += line) });
const server = await startTestServer({ logger });
afterAll(server.stop);

const owner = await signIn(server.url, "private-subject", "Wilhelmina");
const group = await createGroup(owner, {
  ...buildGroup(["Quillon", "Xanthe"]),
  name: "Zebra club",
});
const shareCode = await getShareCode(owner, group.id);
await addMember(owner, group.id, "editor");
await connectSocket(server.url, group.id, owner.token);
await saveGame(owner, group.id, buildClosedGame(group, { gains: [987654321] }));
await owner.sendRequest("GET", `/Quillon?code=${shareCode}`);

// PostgreSQL quotes the offending value in the message of this error.
await runQuery(server.databaseUrl, "alter table users add check (display_name::int > 0) not valid");
await owner.sendRequest("PATCH", "/account", { displayName: "Wilhelmina" });

it("logs each request's route pattern and status", () => {
  expect(logText).toContain('"method":"PATCH","route":"/games/:id","status":200');
});

it("logs the type and code of an unexpected error", () => {
  expect(logText).toContain('"type":"DatabaseError","code":"22P02"');
});

it.each([
  ["session token", owner.token],
  ["identity token", "eyJ"],
  ["subject", "private-subject"],
  ["share code", shareCode],
  ["display name", "Wilhelmina"],
  ["group name", "Zebra club"],
  ["player name", "Quillon"],
  ["amount", "987654321"],
  ["user id", owner.user.id],
  ["group id", group.id],
  ["client address", "127.0.0.1"],
])("logs no %s", (_description, value) => {
  expect(logText).not.toContain(value);
});
