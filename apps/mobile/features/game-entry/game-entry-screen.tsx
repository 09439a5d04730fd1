import { Button, FieldGrid, FormLayout, Notice } from "@potright/ui";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { getGroupPath } from "../../lib/navigation";
import { DurationField, DurationQuestion, needsDurationCheck } from "./duration-field";
import { EntryFooter } from "./entry-footer";
import { EntryFormProvider, useEntryForm } from "./entry-form-provider";
import { EntryLoader, type LoadedEntry } from "./entry-loader";
import { PlayerEntries } from "./player-entries";
import { SaveGameButton } from "./save-game-button";
import { BetField, CountField } from "./stake-fields";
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

function DraftNotice({ isRestored, onPress }: { isRestored: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      actions={
        <Button
          fillsRow
          isCompact
          label={isRestored ? t("entry.discardDraft") : t("entry.restoreDraft")}
          onPress={onPress}
          variant="onTint"
        />
      }
      icon={PencilLine}
      message={isRestored ? t("entry.draftRestored") : t("entry.draftOutdated")}
      tone="accent"
    />
  );
}

function GameEntry({ entry }: { entry: LoadedEntry }) {
  const { t } = useTranslation();
  const { group, game, initialDraft } = entry;
  const [storedDraft, setStoredDraft] = useState(entry.storedDraft);
  // A draft of an older version of the game is offered instead of being restored.
  const [isRestored, setIsRestored] = useState(
    storedDraft?.baseWriteId === initialDraft.baseWriteId,
  );
  const draft = storedDraft && isRestored ? storedDraft : initialDraft;
  const isClosingGame = game?.state === "open";

  function discardDraft() {
    void entry.draftStore.removeDraft();
    setStoredDraft(null);
  }

  return (
    <Screen parentPath={getGroupPath(group.id)} title={t(TITLE_KEYS[game?.state ?? "past"])}>
      <EntryFormProvider
        draft={draft}
        entry={entry}
        key={draft === initialDraft ? "initial" : "stored"}
      >
        <FormLayout
          footer={
            <EntryFooter
              saveButton={<SaveGameButton baseWriteId={draft.baseWriteId} entry={entry} />}
            />
          }
        >
          {storedDraft && !isClosingGame && (
            <DraftNotice
              isRestored={isRestored}
              onPress={isRestored ? discardDraft : () => setIsRestored(true)}
            />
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
