import { canEditGames, type ClosedGame } from "@potright/domain";
import { Button, Column, COLUMN_STYLE, EmptyState, Notice } from "@potright/ui";
import { router, useScrollToTop } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Spade from "lucide-react-native/icons/spade";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform } from "react-native";

import { getGroupPath } from "../../lib/navigation";
import { useCurrentGroup } from "../groups/current-group";
import { NotSavedNotice } from "../sync/not-saved-notice";
import { OverwrittenNotice } from "../sync/overwritten-notice";
import { ShortcutSuggestion } from "../voice/shortcut-suggestion";
import { GameRow } from "./game-row";
import { OpenGameCard } from "./open-game-card";

function GamesHeader() {
  const { t } = useTranslation();
  const group = useCurrentGroup();
  return (
    <Column gap={8} paddingBottom={8} paddingTop={2}>
      {group.openGame && <OpenGameCard game={group.openGame} key={group.openGame.id} />}
      {group.isMissingOnServer && (
        <Notice
          icon={CloudOff}
          message={t("sync.missingMessage")}
          title={t("sync.missingTitle")}
          tone="warning"
        />
      )}
      <NotSavedNotice groupId={group.id} />
      {group.overwrittenResults.map((result) => (
        <OverwrittenNotice key={result.writeId} result={result} />
      ))}
      {group.openGame && canEditGames(group.role) && <ShortcutSuggestion />}
    </Column>
  );
}

function NoGames() {
  const { t } = useTranslation();
  const { id, role } = useCurrentGroup();
  if (!canEditGames(role))
    return (
      <EmptyState
        description={t("games.emptyViewerDescription")}
        icon={Spade}
        title={t("games.none")}
      />
    );
  return (
    <EmptyState
      action={
        <Button
          label={t("games.addPast")}
          onPress={() => router.navigate(`${getGroupPath(id)}/games/new`)}
          variant="secondary"
        />
      }
      description={t("games.emptyDescription")}
      icon={Spade}
      title={t("games.emptyTitle")}
    />
  );
}

const LIST_CONTENT_STYLE = { ...COLUMN_STYLE, flexGrow: 1, paddingBottom: 8 };

const USUAL_ROW_HEIGHT = 75;

/**
 * A browser reports no layout for a row that only moved, and a height of 0 for one on a covered
 * screen. With measured rows the list would re-render without end, so the web estimates them.
 */
function estimateRowLayout(_games: unknown, index: number) {
  return { index, length: USUAL_ROW_HEIGHT, offset: index * USUAL_ROW_HEIGHT };
}

export function GamesScreen() {
  const { id, players, openGame, closedGames } = useCurrentGroup();
  const listRef = useRef<FlatList<ClosedGame>>(null);
  const openGameId = openGame?.id;

  useScrollToTop(listRef);
  useEffect(() => {
    if (openGameId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [openGameId]);

  const renderGame = useCallback(
    ({ item }: { item: ClosedGame }) => <GameRow game={item} groupId={id} players={players} />,
    [id, players],
  );

  return (
    <FlatList
      contentContainerStyle={LIST_CONTENT_STYLE}
      data={closedGames}
      getItemLayout={Platform.OS === "web" ? estimateRowLayout : undefined}
      ListEmptyComponent={openGame ? null : NoGames}
      ListHeaderComponent={GamesHeader}
      maxToRenderPerBatch={5}
      ref={listRef}
      renderItem={renderGame}
      windowSize={4}
    />
  );
}
