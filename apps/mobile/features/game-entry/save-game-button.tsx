import { useSyncEngine } from "@potright/client";
import { type ClosedGame, computeGameTotals } from "@potright/domain";
import { Button } from "@potright/ui";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getGroupPath } from "../../lib/navigation";
import { useAsyncAction } from "../../lib/use-async-action";
import { playHaptic } from "../../platform/haptics";
import { useEntryForm } from "./entry-form-provider";
import type { LoadedEntry } from "./entry-loader";

export function SaveGameButton({
  entry,
  baseWriteId,
}: {
  entry: LoadedEntry;
  baseWriteId: string | null;
}) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { form, schema } = useEntryForm();
  // The screen stays tappable while it animates out.
  const [isSaved, setIsSaved] = useState(false);

  async function saveGame(game: ClosedGame) {
    await engine.saveGame(entry.group.id, game, baseWriteId);
    setIsSaved(true);
    playHaptic(computeGameTotals(game).hasError ? "warning" : "success");
    router.dismissTo(getGroupPath(entry.group.id));
    await entry.draftStore.removeDrafts(game.id);
  }

  const [submitForm] = useAsyncAction(
    async () => {
      if (isSaved) return undefined;
      // handleSubmit would re-render every field just before the screen closes.
      const parsed = schema.safeParse(form.getValues());
      if (parsed.success) return saveGame(parsed.data);
      playHaptic("error");
      return form.trigger(undefined, { shouldFocus: true });
    },
    { fallbackMessage: t("errors.storage") },
  );

  return <Button label={t("common.save")} onPress={submitForm} />;
}
