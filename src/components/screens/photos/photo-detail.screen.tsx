import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import { CommentComposer } from "@/components/widgets/comment/comment-composer";
import { CommentList } from "@/components/widgets/comment/comment-list";
import { ContentMenu, type MenuContent } from "@/components/widgets/moderation/content-menu";
import { PhotoPost } from "@/components/widgets/photo/photo-post";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useHunt } from "@/shared/api/hunts.queries";
import { usePhoto } from "@/shared/api/photos.queries";
import type { Hunt } from "@/shared/api/types";
import type { Photo } from "@/shared/domain/photos";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useHuntPhase } from "@/shared/hooks/use-now";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { VocabularyProvider } from "@/shared/providers/vocabulary.provider";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";
import { usePhotoWatch } from "@/shared/realtime/use-photo-watch";

export function PhotoDetailScreen({ route }: RootScreenProps<"PhotoDetail">): ReactElement {
  const { huntId, photoId } = route.params;
  const backButton = useBackButton();
  const huntQuery = useHunt(huntId);
  const photoQuery = usePhoto(huntId, photoId);
  useHuntSubscription(huntId);
  usePhotoWatch(huntId, photoId);

  const hunt = getQueryData(huntQuery);
  const photo = getQueryData(photoQuery);
  if (hunt && photo) {
    return (
      <VocabularyProvider value={getVocabulary(hunt)}>
        <LoadedPhoto key={photo.id} hunt={hunt} photo={photo} query={photoQuery} />
      </VocabularyProvider>
    );
  }
  return (
    <Screen title="Photo" left={backButton}>
      {photo === null ? (
        <EmptyState
          illustration="camera"
          title="This photo is gone"
          message="It was deleted, or the organizer has hidden it."
        >
          <Button label="Go back" variant="secondary" onPress={backButton.onPress} />
        </EmptyState>
      ) : (
        <QueryFallback<unknown>
          query={photo ? huntQuery : photoQuery}
          skeleton={
            <View className="gap-4">
              <Skeleton className="aspect-square rounded-card" />
              <SkeletonList rowCount={2} />
            </View>
          }
        />
      )}
    </Screen>
  );
}

interface LoadedPhotoProps {
  hunt: Hunt;
  photo: Photo;
  query: { dataUpdatedAt: number; refetch: () => Promise<unknown> };
}

function LoadedPhoto({ hunt, photo, query }: LoadedPhotoProps): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const backButton = useBackButton();
  const [menuContent, setMenuContent] = useState<MenuContent | null>(null);
  const phase = useHuntPhase(hunt);
  const isReadOnly = phase === "ended" || phase === "archived";

  function openMenu(content: MenuContent): void {
    Keyboard.dismiss();
    setMenuContent(content);
  }

  return (
    <Screen
      title="Photo"
      left={backButton}
      right={
        <IconButton
          icon={Ellipsis}
          label="Photo options"
          onPress={() => openMenu({ ...photo, type: "photo" })}
        />
      }
      layout="fill"
      footer={
        isReadOnly ? (
          <Notice
            icon={Lock}
            message={`This ${words.hunt} has ended, so likes and comments are closed.`}
          />
        ) : (
          <CommentComposer photo={photo} />
        )
      }
    >
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <CommentList
        photo={photo}
        header={<PhotoPost photo={photo} huntTitle={hunt.title} isReadOnly={isReadOnly} />}
        emptyMessage={isReadOnly ? "No comments." : "No comments yet. Be the first!"}
        onOpenMenu={(comment) => openMenu({ ...comment, type: "comment" })}
        onRefresh={query.refetch}
      />
      <ContentMenu
        hunt={hunt}
        content={menuContent}
        onClose={() => setMenuContent(null)}
        onRemoved={({ type }) => type === "photo" && navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
}
