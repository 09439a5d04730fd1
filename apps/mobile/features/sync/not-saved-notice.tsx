import { useRejectedGames } from "@potright/client";
import { Button, Notice } from "@potright/ui";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

/** Counts the rejected games of `groupId`, or of all groups when it is omitted. */
export function NotSavedNotice({ groupId }: { groupId?: string }) {
  const { t } = useTranslation();
  const count = useRejectedGames().filter(
    (game) => groupId === undefined || game.groupId === groupId,
  ).length;
  if (count === 0) return null;
  return (
    <Notice
      actions={
        <Button
          fillsRow
          isCompact
          label={t("sync.review")}
          onPress={() => router.navigate("/not-saved")}
          variant="onTint"
        />
      }
      icon={CircleAlert}
      message={t("sync.notSavedCount", { count })}
      title={t("sync.notSaved")}
      tone="negative"
    />
  );
}
