import { useSyncEngine } from "@potright/client";
import { diffGroups, type Group } from "@potright/domain";
import { useState } from "react";

import { useCurrentGroup } from "../groups/current-group";
import { GroupEditor } from "./group-editor";

export function EditGroupScreen() {
  const engine = useSyncEngine();
  const { id, name, players } = useCurrentGroup();
  // Diffing against the group as it was on opening leaves other devices' changes intact.
  const [initialGroup] = useState({ id, name, players });

  async function saveGroup(group: Group) {
    const edit = diffGroups(initialGroup, group);
    if (edit) await engine.editGroup(id, edit);
  }

  return <GroupEditor initialGroup={initialGroup} isNew={false} onSave={saveGroup} />;
}
