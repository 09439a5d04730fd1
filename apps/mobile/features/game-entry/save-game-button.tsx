import { useSyncEngine } from "@potright/client";
import { type ClosedGame, computeGameTotals } from "@potright/domain";
import { Button, useToast } from "@potright/ui";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getGroupPath } from "../../lib/navigation";
import { playHaptic } from "../../platform/haptics";
import { useEntryForm } from "./entry-form-provider";
import type { LoadedEntry } from "./load-entry";

export function SaveGameButton({
  entry,
  baseWriteId,
}: {
  entry: LoadedEntry;
  baseWriteId: string | null;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();
  const { form, schema, submittedStore } = useEntryForm();

  async function saveGame(game: ClosedGame) {
    submittedStore.setState(true);
    try {
      await engine.saveGame(entry.group.id, game, baseWriteId);
    } catch {
      submittedStore.setState(false);
      playHaptic("error");
      showToast("error", t("errors.storage"));
      return;
    }
    playHaptic(computeGameTotals(game).hasError ? "warning" : "success");
    router.dismissTo(getGroupPath(entry.group.id));
    await entry.draftStore.removeDrafts(game.id);
  }

  function submitForm() {
    if (submittedStore.getState()) return;
    // handleSubmit would re-render every field just before the screen closes.
    const parsed = schema.safeParse(form.getValues());
    if (parsed.success) {
      void saveGame(parsed.data);
    } else {
      playHaptic("error");
      void form.trigger(undefined, { shouldFocus: true });
    }
  }

  return <Button label={t("common.save")} onPress={submitForm} />;
}
