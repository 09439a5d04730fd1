import { idSchema } from "@potright/domain";
import { z } from "zod";

export const idParamSchema = z.object({ id: idSchema });
export const memberParamSchema = idParamSchema.extend({ userId: idSchema });
export const overwrittenParamSchema = idParamSchema.extend({ overwrittenWriteId: idSchema });
