import { useState } from "react";
import type { UseFieldArrayReturn, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { InputList } from "../../lib/input-list";
import { ColorDialog } from "./color-dialog";
import type { GroupFormValues } from "./group-form";
import { MoveDialog } from "./move-dialog";
import { PlayerRow } from "./player-row";
import { SortableList } from "./sortable-list";
import type { EdgeScroller } from "./use-edge-scroller";

interface PlayerListProps {
  form: UseFormReturn<GroupFormValues>;
  playerArray: UseFieldArrayReturn<GroupFormValues, "players", "key">;
  nameInputs: InputList;
  edgeScroller: EdgeScroller;
}

export function PlayerList({ form, playerArray, nameInputs, edgeScroller }: PlayerListProps) {
  const { t } = useTranslation();
  const { fields, move } = playerArray;
  const [dialog, setDialog] = useState<{ kind: "color" | "move"; playerId: string } | null>(null);
  const closeDialog = () => setDialog(null);

  const players = form.getValues("players").map((player, index) => ({
    ...player,
    name: player.name.trim() || t("groups.editor.player", { position: index + 1 }),
  }));
  const selectedIndex = players.findIndex((player) => player.id === dialog?.playerId);
  const selectedPlayer = players[selectedIndex];

  function selectColor(color: string) {
    form.setValue(`players.${selectedIndex}.color`, color, { shouldDirty: true });
    closeDialog();
  }

  return (
    <>
      <SortableList
        edgeScroller={edgeScroller}
        getHandleLabel={(index) => t("groups.editor.reorder", { position: index + 1 })}
        ids={fields.map((player) => player.id)}
        onMove={move}
        onPressHandle={(playerId) => setDialog({ kind: "move", playerId })}
        renderRow={(playerId, index, dragHandle) => (
          <PlayerRow
            control={form.control}
            dragHandle={dragHandle}
            index={index}
            isLast={index === fields.length - 1}
            nameInputs={nameInputs}
            onPressColor={() => setDialog({ kind: "color", playerId })}
          />
        )}
      />
      {selectedPlayer && dialog?.kind === "color" && (
        <ColorDialog
          onClose={closeDialog}
          onSelect={selectColor}
          player={selectedPlayer}
          players={players}
        />
      )}
      {selectedPlayer && dialog?.kind === "move" && (
        <MoveDialog
          index={selectedIndex}
          onClose={closeDialog}
          onMove={move}
          playerCount={players.length}
          playerName={selectedPlayer.name}
        />
      )}
    </>
  );
}
