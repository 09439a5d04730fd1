import { canEditGames } from "@potright/domain";
import { TabBar } from "@potright/ui";
import { useIsFocused } from "expo-router";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import ChartLine from "lucide-react-native/icons/chart-line";
import Spade from "lucide-react-native/icons/spade";
import Table from "lucide-react-native/icons/table";
import Trophy from "lucide-react-native/icons/trophy";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Screen } from "../../components/screen";
import { StartGameButton } from "../games/start-game-button";
import { SelectedYearProvider } from "../standings/selected-year";
import { useCurrentGroup } from "./current-group";
import { GroupMenuButton } from "./group-menu";

const TABS = [
  { routeName: "index", titleKey: "games", icon: Spade },
  { routeName: "scoreboard", titleKey: "scoreboard", icon: Table },
  { routeName: "charts", titleKey: "charts", icon: ChartLine },
  { routeName: "stats", titleKey: "stats", icon: Trophy },
] as const;

// On the web an inactive tab is only covered by the active one, so the keyboard could still reach it.
const INACTIVE_TAB_STYLE = Platform.select({ web: { visibility: "hidden" } });

function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <View style={{ flex: 1, ...(!isFocused && INACTIVE_TAB_STYLE) }}>{children}</View>;
}

/** Replaces the navigator's tab bar, which re-renders two icons per tab on every navigation. */
function GroupTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs = TABS.map(({ routeName, titleKey, icon }) => ({
    label: t(`groups.tabs.${titleKey}`),
    icon,
    isSelected: routeName === state.routes[state.index]?.name,
    onPress: () => {
      const target = state.routes.find((route) => route.name === routeName)?.key;
      navigation.emit({ type: "tabPress", target, canPreventDefault: true });
      navigation.navigate(routeName);
    },
  }));
  return <TabBar tabs={tabs} />;
}

const GroupTabs = memo(function GroupTabs() {
  return (
    <Tabs
      backBehavior="none"
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <GroupTabBar {...props} />}
    />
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
