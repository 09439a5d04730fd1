import { type Player, PLAYER_COLORS } from "@potright/domain";
import { Button, Column, Dialog, PlayerChip, Row, Touchable } from "@potright/ui";
import { useTranslation } from "react-i18next";

interface ColorDialogProps {
  /** Every name is non-empty. */
  players: readonly Player[];
  player: Player;
  onSelect: (color: string) => void;
  onClose: () => void;
}

/** Lists the unused colours first. A used colour shows the initial of its player. */
export function ColorDialog({ players, player, onSelect, onClose }: ColorDialogProps) {
  const { t } = useTranslation();
  const options = PLAYER_COLORS.map(({ name, hex }) => ({
    hex,
    color: t(`groups.editor.colors.${name}`),
    holder: [player, ...players].find(({ color }) => color.toUpperCase() === hex),
  })).sort((left, right) => Number(left.holder !== undefined) - Number(right.holder !== undefined));

  return (
    <Dialog onClose={onClose} title={t("groups.editor.colorTitle", { name: player.name })}>
      <Row flexWrap="wrap" role="radiogroup" rowGap={8}>
        {options.map(({ hex, color, holder }) => (
          <Touchable
            aria-checked={holder === player}
            aria-label={
              holder && holder !== player
                ? t("groups.editor.colorInUse", { color, name: holder.name })
                : color
            }
            key={hex}
            onPress={() => onSelect(hex)}
            role="radio"
            style={{ alignItems: "center", width: "25%" }}
          >
            <Column
              borderColor={holder === player ? "text" : "transparent"}
              borderRadius={28}
              borderWidth={2}
              padding={3}
            >
              <PlayerChip color={hex} name={holder?.name ?? ""} size={46} />
            </Column>
          </Touchable>
        ))}
      </Row>
      <Button label={t("common.cancel")} onPress={onClose} variant="neutral" />
    </Dialog>
  );
}
