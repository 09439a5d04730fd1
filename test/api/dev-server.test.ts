import { TEST_USERS } from "@potright/dev/test-users";
import { beforeEach, describe, expect, it } from "vitest";

import { signIn } from "./helpers/api-client";
import { startDatabaseProxy } from "./helpers/database-proxy";
import { startTestServer } from "./helpers/test-server";

describe("the demo group", () => {
  let server;
  beforeEach(async () => {
    server = await startTestServer({ seedDemoGroup: true });
    return server.stop;
  });

  async function listGroupNames({ subject }) {
    const groups = await (await signIn(server.url, subject)).fetchData("GET", "/groups");
    return groups.map(({ name }) => name);
  }

  it("belongs to the first test user only", async () => {
    expect(await Promise.all(TEST_USERS.map(listGroupNames))).toEqual([
      ["Friday Night Poker"],
      [],
      [],
    ]);
  });

  it("is not added again by a later start", async () => {
    const restartedServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      seedDemoGroup: true,
    });
    await restartedServer.stop();

    expect(await listGroupNames(TEST_USERS[0])).toHaveLength(1);
  });
});

it("names the address and the setting, but not the password, when PostgreSQL is unreachable", async () => {
  const proxy = await startDatabaseProxy("postgres://user:secret-password@localhost/potright");
  proxy.disconnect();

  const { message } = await startTestServer({ databaseUrl: proxy.databaseUrl }).catch(
    (error) => error,
  );

  expect(message).toContain(new URL(proxy.databaseUrl).host);
  expect(message).toContain("DATABASE_URL");
  expect(message).not.toContain("secret-password");
});
