import type { ErrorCode, GameWrite, Group, GroupEdit, Player } from "@potright/domain";

import type { Dismissal } from "../backend/backend";

interface QueuedGameWrite extends GameWrite {
  type: "writeGame";
  /** Copied from the group, so a refused result stays readable after the group is gone. */
  groupName: string;
  players: readonly Player[];
}

export type QueuedWrite = { writeId: string; groupId: string } & (
  | { type: "createGroup"; group: Group }
  | { type: "editGroup"; edit: GroupEdit }
  | { type: "deleteGroup" }
  | QueuedGameWrite
  | ({ type: "dismissOverwrittenResult" } & Dismissal)
);

/** Stored as JSON, so a change to this type is a change of the storage format. */
export type OutboxEntry = QueuedWrite & {
  /** Epoch milliseconds, raised where needed to increase strictly. Entries are sent in this order. */
  queuedAt: number;
  /** Set once the server has refused the write. Such an entry is listed under "Not saved". */
  errorCode?: ErrorCode;
};
