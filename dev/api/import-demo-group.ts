import { type Database, importAsNewGroup, upsertUser } from "@potright/api";

import { createDemoGroup } from "../demo";
import { TEST_USERS } from "../test-users";
import { LOCAL_PROVIDER } from "./local-issuer";

/**
 * Gives test user 1 the demo group. The user's id serves as group id and write id, so a later
 * start repeats an accepted write and leaves an edited or deleted demo group as it is.
 */
export async function importDemoGroup({ db }: Database): Promise<void> {
  const user = await upsertUser(db, { provider: LOCAL_PROVIDER, ...TEST_USERS[0] }, new Date());
  const write = { userId: user.id, groupId: user.id, writeId: user.id };
  await importAsNewGroup({ db, clock: Date }, write, createDemoGroup(Date.now()));
}
