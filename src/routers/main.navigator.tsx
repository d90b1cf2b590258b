import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactElement } from "react";

import { MyHuntsScreen } from "@/components/screens/main/my-hunts.screen";
import { DrawerContent } from "@/components/widgets/navigation/drawer-content";
import { NotificationHost } from "@/components/widgets/notification/notification-host";
import { usePickRecovery } from "@/shared/hooks/use-system-picker";
import type { MainDrawerParams } from "@/shared/interfaces/routes";
import { applyOpacity, colors, radii } from "@/shared/theme/tokens";

import { HuntNavigator } from "./hunt.navigator";

const Drawer = createDrawerNavigator<MainDrawerParams>();

export function MainNavigator(): ReactElement {
  usePickRecovery();
  return (
    <>
      <Drawer.Navigator
        drawerContent={(props) => <DrawerContent {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: "front",
          overlayColor: applyOpacity("#000000", 0.7),
          overlayAccessibilityLabel: "Close menu",
          drawerStyle: {
            width: 296,
            backgroundColor: colors.surface,
            borderTopRightRadius: radii.card,
            borderBottomRightRadius: radii.card,
          },
        }}
      >
        <Drawer.Screen name="MyHunts" component={MyHuntsScreen} />
        <Drawer.Screen
          name="Hunt"
          component={HuntNavigator}
          getId={({ params }) => params?.huntId}
        />
      </Drawer.Navigator>
      <NotificationHost />
    </>
  );
}
