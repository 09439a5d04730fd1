import { canEditGames, getElapsedMinutes, type OpenGame } from "@potright/domain";
import { Button, Card, Column, Icon, Row, Text, Touchable } from "@potright/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Coins from "lucide-react-native/icons/coins";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../lib/formats";
import { getGamePath } from "../../lib/navigation";
import { useNotedRebuys } from "../game-entry/use-noted-rebuys";
import { useCurrentGroup } from "../groups/current-group";
import { CloseGameDialog } from "./close-game-dialog";

const CLOCK_INTERVAL_MS = 1000;

function useElapsedMinutes(startedAt: string): number {
  const [elapsedMin, setElapsedMin] = useState(() => getElapsedMinutes(startedAt, Date.now()));
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMin(getElapsedMinutes(startedAt, Date.now())),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAt]);
  return elapsedMin;
}

function OpenGameSummary({ game, canClose }: { game: OpenGame; canClose: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDuration } = useFormats();
  return (
    <Column gap={2} padding={16}>
      <Text color="onFill" variant="rowTitle">
        {t("games.inProgress")}
      </Text>
      <Text color="onFill" tabular variant="pageTitle">
        {formatDuration(useElapsedMinutes(game.startedAt))}
      </Text>
      <Text color="onFillMuted" variant="caption">
        {t("games.startedAt", {
          date: formatDate(game.startedAt),
          time: formatTime(game.startedAt),
        })}
      </Text>
      {canClose && <NotedRebuys game={game} />}
      {canClose && (
        <Row justifyContent="space-between" marginTop={10}>
          <Text color="onFill" flexShrink={1} variant="label">
            {t("games.tapToClose")}
          </Text>
          <Icon color="onFill" source={ChevronRight} />
        </Row>
      )}
    </Column>
  );
}

function NotedRebuys({ game }: { game: OpenGame }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormats();
  const total = useNotedRebuys(game);
  if (total === 0) return null;
  return (
    <Text color="onFillMuted" variant="caption">
      {t("games.notedRebuys", { amount: formatAmount(total) })}
    </Text>
  );
}

export function OpenGameCard({ game }: { game: OpenGame }) {
  const { t } = useTranslation();
  const group = useCurrentGroup();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card backgroundColor="navy" borderWidth={0} padding={0}>
      {canEditGames(group.role) ? (
        <>
          <Touchable onPress={() => setIsDialogOpen(true)}>
            <OpenGameSummary canClose game={game} />
          </Touchable>
          <Column paddingBottom={12} paddingHorizontal={12}>
            <Button
              icon={Coins}
              isCompact
              label={t("entry.noteRebuy")}
              onPress={() => router.navigate(`${getGamePath(group.id, game.id)}/rebuys`)}
              variant="onNavy"
            />
          </Column>
          {isDialogOpen && <CloseGameDialog game={game} onClose={() => setIsDialogOpen(false)} />}
        </>
      ) : (
        <OpenGameSummary canClose={false} game={game} />
      )}
    </Card>
  );
}
