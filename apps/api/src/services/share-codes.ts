import { randomInt } from "node:crypto";

import { generateShareCode } from "@potright/domain";

import type { Executor } from "../database/tables";
import { isShareCodeInUse } from "../repositories/groups";

export async function generateUnusedShareCode(db: Executor): Promise<string> {
  const shareCode = generateShareCode(randomInt);
  return (await isShareCodeInUse(db, shareCode)) ? generateUnusedShareCode(db) : shareCode;
}
