import { Button, FieldGrid, FormLayout, Notice } from "@potright/ui";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { getGroupPath } from "../../lib/navigation";
import { ConflictBanner } from "./conflict-banner";
import { DurationField, DurationQuestion, needsDurationCheck } from "./duration-field";
import { EntryFooter } from "./entry-footer";
import { EntryFormProvider, useEntryForm } from "./entry-form-provider";
import { EntryLoader } from "./entry-loader";
import type { LoadedEntry } from "./load-entry";
import { BetField, CountField } from "./number-fields";
import { PlayerEntries } from "./player-entries";
import { SaveGameButton } from "./save-game-button";
import { StartTimeFields } from "./start-time-fields";
import { useGainFocus } from "./use-gain-focus";

const TITLE_KEYS = {
  open: "entry.title",
  closed: "games.result.edit",
  past: "games.addPast",
} as const;

/** With `autoFocus`, focuses the first missing amount: the bet, or else a present player's gain. */
function EntryFields({ autoFocus }: { autoFocus: boolean }) {
  const { form, players, liveResultStore } = useEntryForm();
  const focusGain = useGainFocus();
  const [isBetMissing] = useState(() => liveResultStore.getState().amounts.betPerPlayer === 0);
  const [firstBlankPlayer] = useState(() =>
    players.find(({ id }) => {
      const { absent, gain } = form.getValues(`entries.${id}`);
      return !absent && gain === "";
    }),
  );
  return (
    <>
      <DurationQuestion />
      <FieldGrid>
        <StartTimeFields />
        <DurationField />
        <BetField autoFocus={autoFocus && isBetMissing} onNext={() => focusGain(0)} />
        <CountField name="guestCount" />
        <CountField name="gamesPlayed" />
      </FieldGrid>
      <PlayerEntries
        autoFocusPlayerId={autoFocus && !isBetMissing ? firstBlankPlayer?.id : undefined}
      />
    </>
  );
}

function DraftNotice({ kind, onPress }: { kind: "restored" | "offered"; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      actions={
        <Button
          fillsRow
          isCompact
          label={t(`entry.draft.${kind}.action`)}
          onPress={onPress}
          variant="onTint"
        />
      }
      icon={PencilLine}
      message={t(`entry.draft.${kind}.message`)}
      tone="accent"
    />
  );
}

function GameEntry({ entry }: { entry: LoadedEntry }) {
  const { t } = useTranslation();
  const { group, game, initialDraft, restoredDraft, offeredDraft } = entry;
  const [source, setSource] = useState<"restoredDraft" | "offeredDraft" | "initialDraft">(
    "restoredDraft",
  );
  const draft = entry[source] ?? initialDraft;
  const isClosingGame = game?.state === "open";
  const showsDraftNotices = source === "restoredDraft" && !isClosingGame;
  const saveButton = <SaveGameButton baseWriteId={draft.baseWriteId} entry={entry} />;

  function discardDrafts() {
    void entry.draftStore.removeDrafts(draft.gameId);
    setSource("initialDraft");
  }

  return (
    <Screen parentPath={getGroupPath(group.id)} title={t(TITLE_KEYS[game?.state ?? "past"])}>
      <EntryFormProvider draft={draft} entry={entry} key={source}>
        <ConflictBanner initialDraft={initialDraft} />
        <FormLayout footer={<EntryFooter saveButton={saveButton} />}>
          {showsDraftNotices && restoredDraft && (
            <DraftNotice kind="restored" onPress={discardDrafts} />
          )}
          {showsDraftNotices && offeredDraft && (
            <DraftNotice kind="offered" onPress={() => setSource("offeredDraft")} />
          )}
          <EntryFields autoFocus={isClosingGame && !needsDurationCheck(draft.values)} />
        </FormLayout>
      </EntryFormProvider>
    </Screen>
  );
}

export function GameEntryScreen() {
  return <EntryLoader form={GameEntry} />;
}
