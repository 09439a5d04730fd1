import { expect, test } from "vitest";

import { createIdResolver } from "../export-file/id-resolver";
import { buildGroup } from "../test/export-builders";
import { buildGame, buildId } from "../test/game-builders";
import { planReplacementRecords } from "./replacement-records";

const UNSENT_ID = buildId(700);
const FOREIGN_ID = buildId(800);
const NEW_ID = buildId(900);

test.each([
  ["that no group has is kept", UNSENT_ID, UNSENT_ID],
  ["of another group is replaced", FOREIGN_ID, NEW_ID],
  ["that the file reader substituted is replaced", createIdResolver()("night-1"), NEW_ID],
])("with the same players, a game id %s", (_description, id, expectedId) => {
  const group = buildGroup();
  const source = { group, games: [buildGame(500, [0, 700, 800], { id })] };
  const stored = { group, records: [], foreignGameIds: new Set([FOREIGN_ID]) };

  const plan = planReplacementRecords(source, stored, 1000, () => NEW_ID);

  expect(plan.value.records).toMatchObject([{ game: { id: expectedId } }]);
});
