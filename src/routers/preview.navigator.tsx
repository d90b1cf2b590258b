import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { TaskResultOverlay } from "@/components/overlays/task-result.overlay";
import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { HuntHomeScreen } from "@/components/screens/hunt/hunt-home.screen";
import { HuntMapScreen } from "@/components/screens/hunt/hunt-map.screen";
import { TaskDetailScreen } from "@/components/screens/hunt/task-detail.screen";
import { Screen } from "@/components/ui/screen";
import { PreviewFrame } from "@/components/widgets/preview/preview-frame";
import { QueryFallback } from "@/components/widgets/query/query-content";
import type { Hunt } from "@/shared/api/types";
import { PreviewActionsContext } from "@/shared/hooks/use-play-actions";
import { usePreviewSession } from "@/shared/hooks/use-preview-session";
import type { RootScreenProps, RootStackParams } from "@/shared/interfaces/routes";
import { CurrentHuntProvider } from "@/shared/providers/current-hunt.provider";
import { UserServicesContext } from "@/shared/providers/user-services.provider";

// The routes have the root stack's names, so the player's screens navigate within the preview.
const Stack = createNativeStackNavigator<RootStackParams>();

/** The player's own screens, on a cache and actions that last only until the preview closes. */
export function PreviewNavigator({ route, navigation }: RootScreenProps<"Preview">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title="Preview">
      {(hunt) => (
        <PreviewFrame onExit={() => navigation.goBack()}>
          <PreviewStack hunt={hunt} />
        </PreviewFrame>
      )}
    </EditorGate>
  );
}

function PreviewStack({ hunt }: { hunt: Hunt }): ReactElement {
  const sessionQuery = usePreviewSession(hunt);
  const session = sessionQuery.data;
  if (!session) {
    return (
      <Screen>
        <QueryFallback query={sessionQuery} />
      </Screen>
    );
  }
  return (
    <UserServicesContext value={session.services}>
      <QueryClientProvider client={session.services.queryClient}>
        <PreviewActionsContext value={session.actions}>
          <CurrentHuntProvider value={session.hunt}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Main" component={HuntHomeScreen} />
              <Stack.Screen name="HuntMap" component={HuntMapScreen} />
              <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
              <Stack.Screen
                name="TaskResult"
                component={TaskResultOverlay}
                options={{ animation: "fade" }}
              />
            </Stack.Navigator>
          </CurrentHuntProvider>
        </PreviewActionsContext>
      </QueryClientProvider>
    </UserServicesContext>
  );
}
