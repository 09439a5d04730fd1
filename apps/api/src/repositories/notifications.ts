import type { GroupEventType } from "@potright/domain";
import { sql } from "kysely";

import type { Executor } from "../database/tables";

export const NOTIFICATION_CHANNEL = "potright_events";

export interface GroupNotification {
  type: GroupEventType;
  groupId: string;
  cursor: string;
  /** The user whose membership this change ended. */
  departedUserId?: string;
}

/** What API instances tell each other. It carries ids only. */
export type Notification =
  | GroupNotification
  | { type: "session.ended"; sessionId: string }
  | { type: "account.deleted"; userId: string };

/** PostgreSQL delivers the notification when the transaction commits. */
export async function publishNotification(db: Executor, notification: Notification): Promise<void> {
  await sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${JSON.stringify(notification)})`.execute(db);
}
