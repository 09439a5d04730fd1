import { useColors } from "@potright/ui";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

export function LoadingIndicator() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessibilityLabel={t("common.loading")}
      color={useColors().textMuted}
      size="large"
      style={{ flex: 1 }}
    />
  );
}
