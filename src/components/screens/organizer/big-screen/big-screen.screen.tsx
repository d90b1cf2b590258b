import EyeOff from "lucide-react-native/icons/eye-off";
import Link from "lucide-react-native/icons/link";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { TitleBlock } from "@/components/ui/title-block";
import { getQueryData, QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { getErrorMessage } from "@/shared/api/error-messages";
import {
  useCreatePublicDisplay,
  usePublicDisplay,
  useRevokePublicDisplay,
} from "@/shared/api/public-display.queries";
import type { Hunt } from "@/shared/api/types";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useDevice } from "@/shared/providers/device.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { DisplayLinkCard } from "./display-link-card";
import { DisplayPreview } from "./display-preview";

export function BigScreenScreen({ route }: RootScreenProps<"BigScreen">): ReactElement {
  const { huntId } = route.params;
  return (
    <EditorGate key={huntId} huntId={huntId} title="Big screen">
      {(hunt) => <DisplaySettings hunt={hunt} />}
    </EditorGate>
  );
}

function DisplaySettings({ hunt }: { hunt: Hunt }): ReactElement {
  const words = useVocabulary();
  const query = usePublicDisplay(hunt.id);
  const display = getQueryData(query);
  return (
    <Screen
      title="Big screen"
      left={useBackButton()}
      contentClassName="gap-4"
      onRefresh={() => query.refetch()}
      footer={
        display &&
        (display.url ? (
          <LinkActions huntId={hunt.id} url={display.url} />
        ) : (
          <CreateLinkAction hunt={hunt} />
        ))
      }
    >
      <QueryOfflineBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={2} rowClassName="h-48" />}>
        {({ url }) => (
          <>
            <DisplayPreview hunt={hunt} />
            {url ? (
              <DisplayLinkCard url={url} />
            ) : (
              <TitleBlock
                title="Show it to the room"
                message="Create a link, then open it on a projector or TV. It updates by itself."
              />
            )}
            <ListGroup className="py-1.5">
              <ListRow
                icon={Link}
                label="Anyone with the link can watch"
                description={`They can see the join code, names, points and photos, but no ${words.tasks}.`}
              />
              <ListRow
                icon={EyeOff}
                label="Hidden photos stay hidden"
                description="Hide one and it leaves the screen at once."
              />
            </ListGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function CreateLinkAction({ hunt }: { hunt: Hunt }): ReactElement {
  const words = useVocabulary();
  const { mutate: createLink, error, isPending } = useCreatePublicDisplay(hunt.id);
  return (
    <View className="gap-3">
      {error && <Notice tone="danger" message={getErrorMessage(error, words)} />}
      <Button
        label="Create link"
        isLoading={isPending}
        isDisabled={hunt.status === "draft"}
        disabledReason={`Launch the ${words.hunt} first.`}
        onPress={() => createLink()}
      />
    </View>
  );
}

function LinkActions({ huntId, url }: { huntId: string; url: string }): ReactElement {
  const { sharing } = useDevice();
  const confirm = useConfirm();
  const { mutate: revokeLink, error, isPending } = useRevokePublicDisplay(huntId);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Turn off this link?",
      message: "Every screen that shows it stops at once. You can create a new link later.",
      illustration: "lock",
      confirmLabel: "Turn off link",
      isDestructive: true,
    });
    if (isConfirmed) revokeLink();
  }

  return (
    <View className="gap-3">
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Turn off"
          variant="secondary"
          className="min-w-[48%] grow"
          isLoading={isPending}
          onPress={confirmRevocation}
        />
        <Button
          label="Share"
          icon={Share}
          className="min-w-[48%] grow"
          onPress={() => sharing.shareText(url)}
        />
      </View>
    </View>
  );
}
