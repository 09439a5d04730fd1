import { canEditGames } from "@potright/domain";
import { FONT_FAMILIES, Icon, useColors } from "@potright/ui";
import { Tabs } from "expo-router/js-tabs";
import Spade from "lucide-react-native/icons/spade";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "../../components/screen";
import { StartGameButton } from "../games/start-game-button";
import { useCurrentGroup } from "./current-group";
import { GroupMenuButton } from "./group-menu";

const TAB_BAR_HEIGHT = 58;

const TABS = [{ route: "index", titleKey: "games", icon: Spade }] as const;

const GroupTabs = memo(function GroupTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.strong,
          fontSize: 11,
          fontWeight: "normal",
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ route, titleKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`groups.tabs.${titleKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon color={focused ? "accent" : "textMuted"} size={22} source={icon} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
});

export function GroupTabsLayout() {
  const group = useCurrentGroup();
  const actions = (
    <>
      <GroupMenuButton />
      {canEditGames(group.role) && <StartGameButton />}
    </>
  );
  return (
    <Screen actions={actions} parentPath="/" title={group.name}>
      <GroupTabs />
    </Screen>
  );
}
