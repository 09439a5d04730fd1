import { Badge, Card, Column, Icon, Row, Text, Touchable } from "@potright/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

import { listAllGames } from "./group-games";
import type { ReplaceTarget } from "./replace-targets";

export function ReplaceTargetRow({
  target,
  onPress,
}: {
  target: ReplaceTarget;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { group, isSuggested, hasSamePlayerCount } = target;
  return (
    <Touchable onPress={onPress}>
      <Card borderColor={isSuggested ? "accent" : "border"} padding={12}>
        <Row gap={8}>
          <Column alignItems="flex-start" flex={1} gap={4}>
            {isSuggested && <Badge label={t("transfer.replace.suggested")} tone="accent" />}
            <Text
              color={hasSamePlayerCount ? "text" : "textMuted"}

              variant="strong"
            >
              {group.name}
            </Text>
            <Text color="textMuted" variant="caption">
              {t("transfer.import.players", { count: group.players.length })}
              {" · "}
              {t("transfer.import.gameCount", { count: listAllGames(group).length })}
            </Text>
            {!hasSamePlayerCount && (
              <Text color="warning" variant="label">
                {t("transfer.replace.countDiffers")}
              </Text>
            )}
          </Column>
          {hasSamePlayerCount && <Icon color="textMuted" source={ChevronRight} />}
        </Row>
      </Card>
    </Touchable>
  );
}
