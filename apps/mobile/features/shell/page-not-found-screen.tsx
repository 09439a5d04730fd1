import { Button, EmptyState } from "@potright/ui";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";

export function PageNotFoundScreen() {
  const { t } = useTranslation();
  return (
    <EmptyState
      action={<Button label={t("groups.showAll")} onPress={() => router.dismissTo("/")} />}
      description={t("errors.pageNotFoundDescription")}
      icon={SearchX}
      title={t("errors.pageNotFoundTitle")}
    />
  );
}
