import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { PhotoGrid } from "@/components/widgets/photo/photo-grid";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useOpenReportCount } from "@/shared/api/moderation.queries";
import { type PhotoScope, usePhotos } from "@/shared/api/photos.queries";
import type { Hunt } from "@/shared/api/types";
import type { HuntPhase } from "@/shared/domain/hunt-phase";
import { getVocabulary, type Vocabulary } from "@/shared/domain/vocabulary";
import { useMenuButton } from "@/shared/hooks/use-header-buttons";
import { useHuntPhase } from "@/shared/hooks/use-now";
import { useHuntOutboxEntries } from "@/shared/outbox/use-outbox";
import { useCurrentHunt } from "@/shared/providers/current-hunt.provider";
import { useDevice } from "@/shared/providers/device.provider";
import { usePhotoWatch } from "@/shared/realtime/use-photo-watch";

const SCOPE_OPTIONS = [
  { value: "own", label: "My Photos" },
  { value: "all", label: "All Photos" },
] as const;

export function PhotoStreamScreen(): ReactElement {
  const hunt = useCurrentHunt();
  const navigation = useNavigation();
  const menuButton = useMenuButton();
  const { haptics } = useDevice();
  const [scope, setScope] = useState<PhotoScope>("all");
  const query = usePhotos(hunt.id, scope);
  const openReportCount = useOpenReportCount(hunt);
  const queuedEntries = useHuntOutboxEntries(hunt.id, "completion")
    .filter((entry) => entry.photo !== null)
    .reverse();

  // Unlike focus, the selection lasts while a photo is open, so going back refetches nothing.
  const routeKey = useRoute().key;
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  usePhotoWatch(hunt.id, null, isTabSelected);

  function selectScope(nextScope: PhotoScope): void {
    haptics.playSelection();
    setScope(nextScope);
  }

  return (
    <Screen
      title="Photos"
      left={menuButton}
      right={
        hunt.isOrganizer && (
          <IconButton
            icon={Flag}
            label="Reports"
            badgeCount={openReportCount}
            onPress={() => navigation.navigate("Review", { huntId: hunt.id, tab: "reports" })}
          />
        )
      }
      layout="fill"
    >
      {hunt.isParticipant && (
        <View className="-mt-3 pb-2.5">
          <SegmentedTabs options={SCOPE_OPTIONS} value={scope} onChange={selectScope} />
        </View>
      )}
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <PhotoGrid
        key={scope}
        query={query}
        queuedEntries={queuedEntries}
        emptyState={<NoPhotos hunt={hunt} scope={scope} />}
      />
    </Screen>
  );
}

function getEmptyContent(
  phase: HuntPhase,
  scope: PhotoScope,
  words: Vocabulary,
): { title: string; message: string } {
  if (phase === "ended" || phase === "archived") {
    const subject = scope === "own" ? "You have no photos" : "There are no photos";
    return { title: "No photos", message: `${subject} from this ${words.hunt}.` };
  }
  const liveMessage =
    scope === "own"
      ? `Complete a photo ${words.task} and your shot lands here.`
      : `Photos appear here the moment ${words.players} take them.`;
  const message =
    phase === "live" ? liveMessage : `Photos appear here once the ${words.hunt} starts.`;
  return { title: "No photos yet", message };
}

function NoPhotos({ hunt, scope }: { hunt: Hunt; scope: PhotoScope }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const phase = useHuntPhase(hunt);
  const openTasks = (): void =>
    navigation.navigate("Main", { screen: "Hunt", params: { huntId: hunt.id, screen: "Tasks" } });
  return (
    <EmptyState
      illustration="camera"
      {...getEmptyContent(phase, scope, words)}
      className="pt-[28%]"
    >
      {hunt.isParticipant && phase === "live" && (
        <Button label={`See ${words.tasks}`} variant="secondary" onPress={openTasks} />
      )}
    </EmptyState>
  );
}
