import { canEditGames, type ClosedGame } from "@potright/domain";
import { Button, Column, COLUMN_STYLE, EmptyState, Notice, ScrollColumn } from "@potright/ui";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Spade from "lucide-react-native/icons/spade";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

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
    <>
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
      {group.openGame && <ShortcutSuggestion />}
    </>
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

const LIST_HEADER = (
  <Column {...COLUMN_STYLE} gap={8} paddingBottom={8}>
    <GamesHeader />
  </Column>
);

export function GamesScreen() {
  const { id, players, openGame, closedGames } = useCurrentGroup();
  const listRef = useRef<FlashListRef<ClosedGame>>(null);
  const openGameId = openGame?.id;

  useEffect(() => {
    if (openGameId) listRef.current?.scrollToTop({ animated: true });
  }, [openGameId]);

  const renderGame = useCallback(
    ({ item }: { item: ClosedGame }) => (
      <Column {...COLUMN_STYLE}>
        <GameRow game={item} groupId={id} players={players} />
      </Column>
    ),
    [id, players],
  );

  if (closedGames.length === 0 && !openGame) {
    return (
      <ScrollColumn>
        <GamesHeader />
        <NoGames />
      </ScrollColumn>
    );
  }
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: 8 }}
      data={closedGames}
      keyExtractor={(game) => game.id}
      ListHeaderComponent={LIST_HEADER}
      // A new game must push the list down instead of appearing above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ref={listRef}
      renderItem={renderGame}
    />
  );
}
