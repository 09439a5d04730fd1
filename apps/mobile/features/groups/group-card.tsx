import type { GroupView } from "@potright/client";
import { Badge, Card, Icon, PlayerChip, Row, Text, Touchable } from "@potright/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../lib/formats";
import { getGroupPath } from "../../lib/navigation";

const ROLE_TONES = { owner: "accent", editor: "positive", viewer: "neutral" } as const;
const MAX_CHIP_COUNT = 7;

export function GroupCard({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const lastGame = group.openGame ?? group.closedGames[0];
  const hiddenPlayerCount = group.players.length - MAX_CHIP_COUNT;
  return (
    <Touchable onPress={() => router.navigate(getGroupPath(group.id))}>
      <Card gap={4}>
        <Row alignItems="flex-start" gap={12}>
          <Text flex={1} variant="heading">
            {group.name}
          </Text>
          <Badge label={t(`groups.role.${group.role}`)} tone={ROLE_TONES[group.role]} />
        </Row>
        <Text color="textMuted" variant="caption">
          {lastGame
            ? t("groups.lastGame", { date: formatDate(lastGame.startedAt) })
            : t("games.none")}
        </Text>
        {group.openGame && (
          <Text color="accent" variant="label">
            {t("groups.playingNow")}
          </Text>
        )}
        <Row aria-hidden gap={3} marginTop={8}>
          {group.players.slice(0, MAX_CHIP_COUNT).map((player) => (
            <PlayerChip color={player.color} key={player.id} name={player.name} size={26} />
          ))}
          <Text color="textMuted" flex={1} numberOfLines={1} variant="label">
            {hiddenPlayerCount > 0 && `+${hiddenPlayerCount}`}
          </Text>
          <Icon color="textMuted" source={ChevronRight} />
        </Row>
      </Card>
    </Touchable>
  );
}
