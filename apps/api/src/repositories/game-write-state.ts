import type { GameRecord, Role } from "@potright/domain";
import { sql } from "kysely";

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

/** Reads all that a write to `gameId` is decided on, in one statement and so from one snapshot. */
export async function loadGameWriteState(
  db: Executor,
  write: WriteKey,
  gameId: string,
): Promise<GameWriteState> {
  const { groupId, userId } = write;
  const stateJson = sql<GameWriteState>`json_build_object(
    'isAccepted', ${buildIsAccepted(write)},
    'access', (
      select json_build_object('role', role, 'version', version, 'gameCount', game_count)
      from groups join memberships on group_id = id
      where id = ${groupId} and user_id = ${userId}
    ),
    'playerIds', array(select id from players where group_id = ${groupId}),
    'openGameId', (select id from games where group_id = ${groupId} and state = 'open'),
    'storedGame', (
      select json_build_object('groupId', group_id, 'record', ${GAME_RECORD_JSON})
      from games where id = ${gameId}
    )
  )`;
  const { state } = await db.selectNoFrom(stateJson.as("state")).executeTakeFirstOrThrow();
  if (state.storedGame) state.storedGame.record = normalizeRecord(state.storedGame.record);
  return state;
}
