import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactElement, ReactNode } from "react";

import { ScreenErrorBoundary } from "@/components/widgets/navigation/screen-error-boundary";
import { useSession } from "@/shared/hooks/use-session";
import { SessionProvider } from "@/shared/providers/session.provider";
import { colors } from "@/shared/theme/tokens";

import { authRoutes } from "./auth.routes";
import { linking } from "./linking";
import { MainNavigator } from "./main.navigator";
import { getScreenOptions, RootStack } from "./root-stack";
import { signedInRoutes } from "./signed-in.routes";

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
  },
};

export function RootNavigator(): ReactElement {
  const session = useSession((state) => state.session);

  function renderWithSession({ children }: { children: ReactNode }): ReactElement {
    if (!session) return <>{children}</>;
    return (
      <SessionProvider key={session.token} session={session}>
        {children}
      </SessionProvider>
    );
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => "Waypost" }}
      onReady={hideSplashScreen}
    >
      <RootStack.Navigator
        // A link that arrives while the user is signed out opens after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        layout={renderWithSession}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        screenOptions={getScreenOptions}
      >
        {session ? (
          <RootStack.Group navigationKey={session.user.id}>
            <RootStack.Screen name="Main" component={MainNavigator} />
            {signedInRoutes.map((route) => route.screen)}
          </RootStack.Group>
        ) : (
          authRoutes.map((route) => route.screen)
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
