import { DrawerActions, useNavigation } from "@react-navigation/native";

interface HeaderButton<Type> {
  type: Type;
  onPress: () => void;
}

/** The `left` prop of a `Screen` inside the drawer. */
export function useMenuButton(): HeaderButton<"menu"> {
  const navigation = useNavigation();
  return { type: "menu", onPress: () => navigation.dispatch(DrawerActions.openDrawer()) };
}

/** The `left` prop of a `Screen` in the root stack. */
export function useBackButton(type: "back" | "close" = "back"): HeaderButton<"back" | "close"> {
  const navigation = useNavigation();
  return { type, onPress: () => navigation.goBack() };
}
