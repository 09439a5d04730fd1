import { randomUUID } from "node:crypto";

import { migrateDatabase } from "@potright/api";
import { runQuery } from "@potright/dev/api";
import { afterAll, expect, it, onTestFinished } from "vitest";

import { buildClosedGame, buildGroup, buildOpenGame } from "./helpers/builders";
import { createGroup, createOwnedGroup, saveGame } from "./helpers/group-calls";
import { createTemporaryDatabase } from "./helpers/temporary-database";
import { startTestServer } from "./helpers/test-server";

const server = await startTestServer();
afterAll(server.stop);

const { owner, group } = await createOwnedGroup(server.url);
const emptyGroup = await createGroup(owner, buildGroup(["Di", "Ed", "Flo"]));
await saveGame(owner, group.id, buildClosedGame(group));
await saveGame(owner, group.id, buildOpenGame());
await saveGame(owner, group.id, { id: randomUUID(), state: "discarded" });

it.each([
  [
    "a second open game",
    "games_one_open",
    "update games set state = 'open', started_at = '2027-01-01T20:00:00Z' where state = 'discarded'",
  ],
  [
    "a closed game without a result",
    "games_result_matches_state",
    "update games set state = 'closed' where state = 'open'",
  ],
  [
    "moving a game to another group",
    "games_fixed_group",
    `update games set group_id = '${emptyGroup.id}'`,
  ],
  ["a negative gain", "amount_check", "update game_entries set gain = -1"],
  [
    "an added player",
    "fixed_player_count",
    `insert into players values (gen_random_uuid(), '${group.id}', 'Gus', 'gus', '#000', 3)`,
  ],
  ["a removed player", "fixed_player_count", "delete from players where name = 'Flo'"],
  [
    "a removed player with a matching count",
    "fixed_player_count",
    `delete from players where name = 'Flo'; update groups set player_count = 2 where id = '${emptyGroup.id}'`,
  ],
  [
    "two players with one name",
    "players_unique_name",
    "update players set name_key = 'ann' where name = 'Ben'",
  ],
  ["two players at one position", "players_unique_position", "update players set position = 0"],
])("the database refuses %s", async (_description, constraint, statement) => {
  await expect(runQuery(server.databaseUrl, statement)).rejects.toMatchObject({ constraint });
});

it("applies each migration once when several instances start together", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const query = "select name from kysely_migration order by name";

  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(database.url)));

  expect(await runQuery(database.url, query)).toEqual(await runQuery(server.databaseUrl, query));
});
