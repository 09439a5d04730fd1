import { type Game, type GroupImport, sortNewestFirst } from "@potright/domain";
import { Card, Column, Icon, PlayerChip, Row, Section, Text } from "@potright/ui";
import FileBraces from "lucide-react-native/icons/file-braces";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../lib/formats";

function DateRange({ games }: { games: readonly Game[] }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormats();
  const sortedGames = useMemo(() => sortNewestFirst(games), [games]);
  const [first, last] = [sortedGames.at(-1), sortedGames[0]].map(
    (game) => game && formatShortDate(game.startedAt),
  );
  if (!first) return null;
  return (
    <Text color="onFillMuted">
      {first === last ? first : t("transfer.import.dateRange", { first, last })}
    </Text>
  );
}

export function FileSummary({ content, fileName }: { content: GroupImport; fileName: string }) {
  const { t } = useTranslation();
  const { group, games } = content;
  const hasOpenGame = games.some((game) => game.state === "open");
  return (
    <>
      <Card backgroundColor="navy" borderWidth={0} gap={12}>
        <Text aria-level={2} color="onFill" role="heading" variant="figure">
          {group.name}
        </Text>
        <Column gap={2}>
          <Text color="onFill" variant="rowTitle">
            {t("transfer.import.gameCount", { count: games.length })}
            {hasOpenGame && ` · ${t("transfer.import.openGame")}`}
          </Text>
          <DateRange games={games} />
        </Column>
        <Row gap={6}>
          <Icon color="onFillMuted" size={16} source={FileBraces} />
          <Text color="onFillMuted" flex={1} numberOfLines={2} variant="caption">
            {fileName}
          </Text>
        </Row>
      </Card>
      <Section title={t("transfer.import.players", { count: group.players.length })}>
        <Card gap={12}>
          {group.players.map(({ id, name, color }) => (
            <Row gap={10} key={id}>
              <PlayerChip color={color} name={name} size={28} />
              <Text flex={1} variant="strong">
                {name}
              </Text>
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}
