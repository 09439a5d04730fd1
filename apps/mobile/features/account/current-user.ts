import type { User } from "@potright/domain";

import { createRequiredContext } from "../../lib/required-context";

export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>("CurrentUserContext");
