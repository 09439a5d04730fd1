import { canEditGames, type ClosedGame, computeGameTotals } from "@potright/domain";
import {
  Button,
  Card,
  FooterBar,
  Notice,
  Row,
  ScrollColumn,
  Section,
  useToast,
} from "@potright/ui";
import { router, useLocalSearchParams } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Share from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { useFormats } from "../../lib/formats";
import { getGamePath, getGroupPath } from "../../lib/navigation";
import { useAsyncAction } from "../../lib/use-async-action";
import { shareText } from "../../platform/share-text";
import { GameNotFoundScreen } from "../games/game-not-found-screen";
import { useCurrentGroup } from "../groups/current-group";
import { OverwrittenNotice } from "../sync/overwritten-notice";
import { DeleteGameButton } from "./delete-game-button";
import { PaymentList } from "./payment-list";
import { RankingList } from "./ranking-list";
import { describeDiscrepancy, describePot, describeResult } from "./result-text";

function PotNotice({ game, onEdit }: { game: ClosedGame; onEdit?: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const totals = computeGameTotals(game);
  const pot = describePot(t, formats, game, totals);
  if (!totals.hasError)
    return (
      <Notice icon={CircleCheck} message={pot} title={t("games.result.addsUp")} tone="positive" />
    );
  return (
    <Notice
      actions={
        onEdit && (
          <Button
            fillsRow
            isCompact
            label={t("games.result.correct")}
            onPress={onEdit}
            variant="onTint"
          />
        )
      }
      icon={TriangleAlert}
      message={`${pot}. ${t(totals.remainder < 0 ? "games.result.gainsTooHigh" : "games.result.gainsTooLow")}`}
      title={describeDiscrepancy(t, formats, totals)}
      tone="warning"
    />
  );
}

function GameResult({ game }: { game: ClosedGame }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const formats = useFormats();
  const group = useCurrentGroup();
  const canEdit = canEditGames(group.role);
  const openEntry = () => router.navigate(`${getGamePath(group.id, game.id)}/entry`);
  const [shareResult] = useAsyncAction(async () => {
    const outcome = await shareText(describeResult(t, formats, group, game));
    if (outcome === "copied") showToast("success", t("games.result.copied"));
  });
  const details = [
    formats.formatTime(game.startedAt),
    formats.formatDuration(game.durationMin),
    game.gamesPlayed > 1 && t("games.gameCount", { count: game.gamesPlayed }),
  ];

  return (
    <Screen
      actions={canEdit && <DeleteGameButton game={game} />}
      parentPath={getGroupPath(group.id)}
      subtitle={details.filter(Boolean).join(" · ")}
      title={formats.formatDate(game.startedAt)}
    >
      <ScrollColumn>
        <PotNotice game={game} onEdit={canEdit ? openEntry : undefined} />
        <Section title={t("games.result.ranking")}>
          <Card paddingLeft={12}>
            <RankingList game={game} players={group.players} />
          </Card>
        </Section>
        <PaymentList game={game} players={group.players} />
        {group.overwrittenResults
          .filter((result) => result.game.id === game.id)
          .map((result) => (
            <OverwrittenNotice key={result.writeId} result={result} />
          ))}
      </ScrollColumn>
      <FooterBar>
        <Row flexWrap="wrap" gap={8}>
          {canEdit && (
            <Button
              fillsRow
              label={t("games.result.edit")}
              onPress={openEntry}
              variant="secondary"
            />
          )}
          <Button fillsRow icon={Share} label={t("games.result.share")} onPress={shareResult} />
        </Row>
      </FooterBar>
    </Screen>
  );
}

export function GameResultScreen() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const game = useCurrentGroup().closedGames.find(({ id }) => id === gameId);
  return game ? <GameResult game={game} /> : <GameNotFoundScreen />;
}
