import { useSyncEngine } from "@potright/client";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { GroupEditor } from "./group-editor";
import { resizePlayers } from "./group-form";

const DEFAULT_PLAYER_COUNT = 4;

export function NewGroupScreen() {
  const engine = useSyncEngine();
  const [initialGroup] = useState(() => ({
    id: randomUUID(),
    name: "",
    players: resizePlayers([], [], DEFAULT_PLAYER_COUNT).visible,
  }));
  return <GroupEditor initialGroup={initialGroup} isNew onSave={engine.createGroup} />;
}
