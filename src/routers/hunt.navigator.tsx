import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { DrawerScreenProps } from "@react-navigation/drawer";
import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";
import { TabBar } from "@/components/ui/tab-bar";
import { HuntUnavailable } from "@/components/widgets/hunt/hunt-unavailable";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { isRefusal } from "@/shared/api/api-error";
import { useHunt } from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useMenuButton } from "@/shared/hooks/use-header-buttons";
import type { HuntTabParams, MainDrawerParams } from "@/shared/interfaces/routes";
import { CurrentHuntProvider } from "@/shared/providers/current-hunt.provider";
import { useDevice } from "@/shared/providers/device.provider";
import { VocabularyProvider } from "@/shared/providers/vocabulary.provider";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

import { type HuntTab, huntTabs } from "./hunt-tabs.routes";

const Tabs = createBottomTabNavigator<HuntTabParams>();

export function HuntNavigator({
  route,
}: DrawerScreenProps<MainDrawerParams, "Hunt">): ReactElement {
  const { huntId } = route.params;
  const menuButton = useMenuButton();
  const huntQuery = useHunt(huntId);

  const hunt = getQueryData(huntQuery);
  if (hunt) {
    return (
      <VocabularyProvider value={getVocabulary(hunt)}>
        <HuntTabs hunt={hunt} />
      </VocabularyProvider>
    );
  }
  return (
    <Screen left={menuButton}>
      {isRefusal(huntQuery.error) ? <HuntUnavailable /> : <QueryFallback query={huntQuery} />}
    </Screen>
  );
}

function HuntTabs({ hunt }: { hunt: Hunt }): ReactElement {
  useHuntSubscription(hunt.id);
  const tabs = huntTabs.filter((tab) => tab.isVisible?.(hunt) ?? true);
  return (
    <CurrentHuntProvider value={hunt}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <HuntTabBar {...props} hunt={hunt} tabs={tabs} />}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </CurrentHuntProvider>
  );
}

function HuntTabBar({
  state,
  navigation,
  hunt,
  tabs,
}: BottomTabBarProps & { hunt: Hunt; tabs: HuntTab[] }): ReactElement {
  const { haptics } = useDevice();

  function selectTab(name: string): void {
    haptics.playSelection();
    navigation.navigate(name);
  }

  return (
    <TabBar
      tabs={tabs.map(({ name, icon, getLabel }) => ({
        value: name,
        label: getLabel?.(hunt) ?? name,
        icon,
      }))}
      value={state.routeNames[state.index] ?? ""}
      onChange={selectTab}
    />
  );
}
