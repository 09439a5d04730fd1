import { useGroup, useSyncEngine, useSyncStatus } from "@potright/client";
import { canManageGroup } from "@potright/domain";
import { EmptyState } from "@potright/ui";
import { router, Stack, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { LoadingIndicator } from "../../components/loading-indicator";
import { Screen } from "../../components/screen";
import { CurrentGroupContext } from "./current-group";

function UnknownGroupScreen() {
  const { t } = useTranslation();
  const { hasLoadedGroups } = useSyncStatus();
  if (!hasLoadedGroups) return <LoadingIndicator />;
  return (
    <Screen parentPath="/" title={t("common.appName")}>
      <EmptyState
        description={t("groups.notFoundDescription")}
        icon={SearchX}
        title={t("groups.notFound")}
      />
    </Screen>
  );
}

const GroupStack = memo(function GroupStack({ canManage }: { canManage: boolean }) {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={canManage}>
        <Stack.Screen name="edit" />
        <Stack.Screen name="share" />
      </Stack.Protected>
    </Stack>
  );
});

/** Provides the route's group to its screens, keeps it live, and leaves when it is removed. */
export function GroupLayout() {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const engine = useSyncEngine();
  const group = useGroup(groupId);
  const isAvailable = group !== undefined;
  const [wasAvailable, setWasAvailable] = useState(isAvailable);
  if (isAvailable && !wasAvailable) setWasAvailable(true);
  const isRemoved = wasAvailable && !isAvailable;

  useEffect(
    () => (isAvailable ? engine.watchGroup(groupId) : undefined),
    [engine, groupId, isAvailable],
  );
  useEffect(() => {
    if (isRemoved) router.dismissTo("/");
  }, [isRemoved]);

  if (!group) return isRemoved ? null : <UnknownGroupScreen />;
  return (
    <CurrentGroupContext value={group}>
      <GroupStack canManage={canManageGroup(group.role)} />
    </CurrentGroupContext>
  );
}
