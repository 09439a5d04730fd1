import { EmptyState } from "@potright/ui";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { getGroupPath } from "../../lib/navigation";
import { useCurrentGroup } from "../groups/current-group";

export function GameNotFoundScreen() {
  const { t } = useTranslation();
  const { id, name } = useCurrentGroup();
  return (
    <Screen parentPath={getGroupPath(id)} title={name}>
      <EmptyState
        description={t("games.result.notFoundDescription")}
        icon={SearchX}
        title={t("games.result.notFound")}
      />
    </Screen>
  );
}
