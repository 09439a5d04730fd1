import assert from "node:assert/strict";

import type { GameRecord, Role } from "@potright/domain";
import { sql } from "kysely";

import { precompileQuery } from "../database/precompile-query";
import type { Executor } from "../database/tables";
import { GAME_RECORD_JSON, normalizeRecord } from "./game-reads";
import { buildIsAccepted, type WriteKey } from "./group-changes";

interface GameWriteState {
  isAccepted: boolean;
  /** Null when the writer is not a member. */
  access: { role: Role; version: number; gameCount: number } | null;
  playerIds: string[];
  openGameId: string | null;
  /** The game stored under the requested id, in whichever group. */
  storedGame: { groupId: string; record: GameRecord } | null;
}

const selectState = precompileQuery<WriteKey & { gameId: string }, { state: GameWriteState }>(
  (bind) => sql`select json_build_object(
    'isAccepted', ${buildIsAccepted(bind)},
    'access', (
      select json_build_object('role', role, 'version', version, 'gameCount', game_count)
      from groups join memberships on group_id = id
      where id = ${bind("groupId")} and user_id = ${bind("userId")}
    ),
    'playerIds', array(select id from players where group_id = ${bind("groupId")}),
    'openGameId', (select id from games where group_id = ${bind("groupId")} and state = 'open'),
    'storedGame', (
      select json_build_object('groupId', group_id, 'record', ${GAME_RECORD_JSON})
      from games where id = ${bind("gameId")}
    )
  ) as state`,
);

/** Reads all that a write to `gameId` is decided on, in one statement and so from one snapshot. */
export async function loadGameWriteState(
  db: Executor,
  { groupId, userId, writeId }: WriteKey,
  gameId: string,
): Promise<GameWriteState> {
  const [row] = await selectState(db, { groupId, userId, writeId, gameId });
  assert(row, "A SELECT without FROM returns one row");
  const { state } = row;
  if (state.storedGame) state.storedGame.record = normalizeRecord(state.storedGame.record);
  return state;
}
