import { Button, Column, FieldGrid, FooterBar, FormLayout, Text } from "@potright/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { getGroupPath, navigateBack } from "../../lib/navigation";
import { EntryFormProvider, useLiveResult } from "./entry-form-provider";
import { EntryLoader } from "./entry-loader";
import type { LoadedEntry } from "./load-entry";
import { BetField, CountField } from "./number-fields";
import { GuestRebuyRow, RebuyRow } from "./rebuy-row";

function RebuyHint() {
  const { t } = useTranslation();
  const hasBet = useLiveResult(({ amounts }) => amounts.betPerPlayer > 0);
  return (
    <Text color={hasBet ? "textMuted" : "warning"} variant="caption">
      {hasBet ? t("entry.noteRebuyHint") : t("entry.rebuyNeedsBet")}
    </Text>
  );
}

function RebuyForm({ entry }: { entry: LoadedEntry }) {
  const { t } = useTranslation();
  const groupPath = getGroupPath(entry.group.id);
  const [draft] = useState(() => {
    const { values, ...identifiers } = entry.restoredDraft ?? entry.initialDraft;
    return { ...identifiers, values: { ...values, hasRebuys: true } };
  });
  const footer = (
    <FooterBar>
      <Button label={t("common.done")} onPress={() => navigateBack(groupPath)} />
    </FooterBar>
  );

  return (
    <Screen parentPath={groupPath} title={t("entry.noteRebuy")}>
      <EntryFormProvider draft={draft} entry={entry}>
        <FormLayout footer={footer}>
          <FieldGrid>
            <BetField />
            <CountField name="guestCount" />
          </FieldGrid>
          <RebuyHint />
          <Column gap={8}>
            {entry.group.players.map((player) => (
              <RebuyRow key={player.id} title={player.name} party={player} />
            ))}
            <GuestRebuyRow />
          </Column>
        </FormLayout>
      </EntryFormProvider>
    </Screen>
  );
}

/** Edits the rebuys in the open game's draft. Nothing syncs until the game is saved. */
export function RebuyScreen() {
  return <EntryLoader form={RebuyForm} />;
}
