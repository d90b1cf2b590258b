import { DrawerStatusContext } from "@react-navigation/drawer";
import { DrawerActions, useNavigation } from "@react-navigation/native";
import { useContext } from "react";

interface HeaderButton<Type> {
  type: Type;
  onPress: () => void;
}

/** The `left` prop of a `Screen` inside the drawer. If it is shown above the drawer, it goes back. */
export function useMenuButton(): HeaderButton<"menu" | "back" | "close"> {
  const navigation = useNavigation();
  const backButton = useBackButton();
  if (useContext(DrawerStatusContext) === undefined) return backButton;
  return { type: "menu", onPress: () => navigation.dispatch(DrawerActions.openDrawer()) };
}

/** The `left` prop of a `Screen` in the root stack. */
export function useBackButton(type: "back" | "close" = "back"): HeaderButton<"back" | "close"> {
  const navigation = useNavigation();
  return { type, onPress: () => navigation.goBack() };
}
