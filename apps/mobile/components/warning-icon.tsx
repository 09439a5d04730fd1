import { Icon } from "@potright/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** Marks a game whose gains do not add up. */
export function WarningIcon() {
  const { t } = useTranslation();
  return (
    <View aria-label={t("games.warning")} role="img">
      <Icon color="warning" size={14} source={TriangleAlert} />
    </View>
  );
}
