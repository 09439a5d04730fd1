import { type RejectedGame, useRejectedGames, useSyncEngine } from "@potright/client";
import { Badge, Button, Card, Column, EmptyState, Row, ScrollColumn, Text } from "@potright/ui";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "../../components/confirmation";
import { Screen } from "../../components/screen";
import { useFormats } from "../../lib/formats";
import { useAsyncAction } from "../../lib/use-async-action";
import { RankingList } from "../game-result/ranking-list";

function RejectedGameCard({ rejectedGame }: { rejectedGame: RejectedGame }) {
  const { writeId, groupName, players, game, errorCode } = rejectedGame;
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const engine = useSyncEngine();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const [retryGame] = useAsyncAction(() => engine.retryRejectedGame(writeId));

  return (
    <Card gap={12}>
      <Column alignItems="flex-start" gap={4}>
        <Text variant="heading">{groupName}</Text>
        <Text color="textMuted" variant="caption">
          {formatDate(game.startedAt)}
        </Text>
        <Badge label={t(`errors.backend.${errorCode}`)} tone="negative" />
      </Column>
      <RankingList game={game} players={players} />
      <Row flexWrap="wrap" gap={8}>
        <Button
          fillsRow
          label={t("common.discard")}
          onPress={() => setIsDialogOpen(true)}
          variant="neutral"
        />
        <Button fillsRow label={t("sync.retry")} onPress={retryGame} />
      </Row>
      {isDialogOpen && (
        <ConfirmationDialog
          confirmLabel={t("common.discard")}
          message={t("sync.discardMessage")}
          onClose={closeDialog}
          onConfirm={() => engine.discardRejectedGame(writeId)}
          title={t("sync.discardTitle")}
        />
      )}
    </Card>
  );
}

export function NotSavedScreen() {
  const { t } = useTranslation();
  const rejectedGames = useRejectedGames();
  return (
    <Screen parentPath="/" title={t("sync.notSaved")}>
      <ScrollColumn>
        {rejectedGames.length === 0 && (
          <EmptyState
            description={t("sync.allSavedDescription")}
            icon={CircleCheck}
            title={t("sync.allSavedTitle")}
          />
        )}
        {rejectedGames.map((rejectedGame) => (
          <RejectedGameCard key={rejectedGame.writeId} rejectedGame={rejectedGame} />
        ))}
      </ScrollColumn>
    </Screen>
  );
}
