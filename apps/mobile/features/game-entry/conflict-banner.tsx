import { Banner } from "@potright/ui";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import { useTranslation } from "react-i18next";

import { useStore } from "../../lib/store";
import { useCurrentGroup } from "../groups/current-group";
import type { EntryDraft } from "./entry-draft";
import { useEntryForm } from "./entry-form-provider";

/** Appears when another device saves or removes the game after the form has opened. */
export function ConflictBanner({ initialDraft }: { initialDraft: EntryDraft }) {
  const { t } = useTranslation();
  const writeId = useCurrentGroup().getWriteId(initialDraft.gameId);
  const isSubmitted = useStore(useEntryForm().submittedStore, (value) => value);
  if (isSubmitted || writeId === initialDraft.baseWriteId) return null;
  return <Banner icon={GitCompareArrows} message={t("entry.changedElsewhere")} />;
}
