import type { ReactElement } from "react";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { LeaderboardScreen } from "@/components/screens/hunt/leaderboard.screen";
import { PhotoStreamScreen } from "@/components/screens/photos/photo-stream.screen";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { CurrentHuntProvider } from "@/shared/providers/current-hunt.provider";

interface StackedTabProps {
  huntId: string;
  title: string;
  children: ReactElement;
}

/** Shows one of the hunt's tabs above the Dashboard, so that going back returns to it. */
function StackedTab({ huntId, title, children }: StackedTabProps): ReactElement {
  return (
    <EditorGate huntId={huntId} title={title}>
      {(hunt) => <CurrentHuntProvider value={hunt}>{children}</CurrentHuntProvider>}
    </EditorGate>
  );
}

export function OrganizerLeaderboardScreen({
  route,
}: RootScreenProps<"OrganizerLeaderboard">): ReactElement {
  return (
    <StackedTab huntId={route.params.huntId} title="Leaderboard">
      <LeaderboardScreen />
    </StackedTab>
  );
}

export function OrganizerPhotosScreen({ route }: RootScreenProps<"OrganizerPhotos">): ReactElement {
  return (
    <StackedTab huntId={route.params.huntId} title="Photos">
      <PhotoStreamScreen />
    </StackedTab>
  );
}
