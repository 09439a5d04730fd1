import type { GroupView } from "@potright/client";

import { createRequiredContext } from "../../lib/required-context";

export const [CurrentGroupContext, useCurrentGroup] =
  createRequiredContext<GroupView>("CurrentGroupContext");
