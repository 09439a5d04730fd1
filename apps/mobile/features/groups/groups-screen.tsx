import { useGroups, useSyncEngine, useSyncStatus } from "@potright/client";
import { Button, EmptyState, IconButton, ScrollColumn } from "@potright/ui";
import { router, useFocusEffect } from "expo-router";
import CircleUser from "lucide-react-native/icons/circle-user";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { LoadingIndicator } from "../../components/loading-indicator";
import { Screen } from "../../components/screen";
import { NotSavedNotice } from "../sync/not-saved-notice";
import { GroupCard } from "./group-card";
import { GroupsFooter } from "./groups-footer";

function openNewGroup() {
  router.navigate("/groups/new");
}

function GroupList() {
  const { t } = useTranslation();
  const groups = useGroups();
  const { hasLoadedGroups } = useSyncStatus();
  if (groups.length > 0) return groups.map((group) => <GroupCard group={group} key={group.id} />);
  if (!hasLoadedGroups) return <LoadingIndicator />;
  return (
    <EmptyState
      action={<Button icon={Plus} label={t("groups.create")} onPress={openNewGroup} />}
      description={t("groups.emptyDescription")}
      icon={Users}
      title={t("groups.emptyTitle")}
    />
  );
}

export function GroupsScreen() {
  const { t } = useTranslation();
  useFocusEffect(useSyncEngine().watchGroupList);
  const actions = (
    <>
      <IconButton
        icon={CircleUser}
        label={t("account.title")}
        onPress={() => router.navigate("/account")}
      />
      <IconButton icon={Plus} isPrimary label={t("groups.new")} onPress={openNewGroup} />
    </>
  );
  return (
    <Screen actions={actions} title={t("groups.title")}>
      <ScrollColumn>
        <NotSavedNotice />
        <GroupList />
      </ScrollColumn>
      <GroupsFooter />
    </Screen>
  );
}
