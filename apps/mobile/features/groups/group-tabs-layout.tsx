import { canEditGames } from "@potright/domain";
import { FONT_FAMILIES, Icon, useColors } from "@potright/ui";
import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import ChartLine from "lucide-react-native/icons/chart-line";
import Spade from "lucide-react-native/icons/spade";
import Table from "lucide-react-native/icons/table";
import Trophy from "lucide-react-native/icons/trophy";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "../../components/screen";
import { StartGameButton } from "../games/start-game-button";
import { SelectedYearProvider } from "../standings/selected-year";
import { useCurrentGroup } from "./current-group";
import { GroupMenuButton } from "./group-menu";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: "index", titleKey: "games", icon: Spade },
  { route: "scoreboard", titleKey: "scoreboard", icon: Table },
  { route: "charts", titleKey: "charts", icon: ChartLine },
  { route: "stats", titleKey: "stats", icon: Trophy },
] as const;

// On the web an inactive tab is only covered by the active one, so the keyboard could still reach it.
const INACTIVE_TAB_STYLE = Platform.select({ web: { visibility: "hidden" } });

function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <View style={{ flex: 1, ...(!isFocused && INACTIVE_TAB_STYLE) }}>{children}</View>;
}

const GroupTabs = memo(function GroupTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      backBehavior="none"
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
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
      <SelectedYearProvider>
        <GroupTabs />
      </SelectedYearProvider>
    </Screen>
  );
}
