import { useNavigation } from "@react-navigation/native";
import Crown from "lucide-react-native/icons/crown";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { useConfirm } from "@/components/ui/confirm.provider";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { refetchQueries } from "@/shared/api/cache-updates";
import { type Organizer, useOrganizers, useStopOrganizing } from "@/shared/api/organizers.queries";
import { rosterKeys } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useIsOwner } from "@/shared/hooks/use-is-owner";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useCurrentUser, useUserServices } from "@/shared/providers/user-services.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { InvitationSection } from "./invitation-section";
import { OrganizerActions } from "./organizer-actions";

const TITLE = "Organizers";

export function OrganizersScreen({ route }: RootScreenProps<"Organizers">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title={TITLE}>
      {(hunt) => <Organizers hunt={hunt} />}
    </EditorGate>
  );
}

function Organizers({ hunt }: { hunt: Hunt }): ReactElement {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const isOwner = useIsOwner(hunt);
  const query = useOrganizers(hunt.id);
  const [openOrganizer, setOpenOrganizer] = useState<Organizer | null>(null);

  function renderOrganizer(organizer: Organizer): ReactElement {
    const isSelf = organizer.userId === user.id;
    const role = organizer.isOwner ? "Owner" : "Co-organizer";
    return (
      <ListRow
        key={organizer.userId}
        left={<UserAvatar user={{ ...organizer, id: organizer.userId }} />}
        label={organizer.displayName}
        description={isSelf ? `You · ${role}` : role}
        right={organizer.isOwner && <Icon icon={Crown} tone="warning" size={20} />}
        onPress={isOwner && !isSelf ? () => setOpenOrganizer(organizer) : undefined}
      />
    );
  }

  return (
    <Screen
      title={TITLE}
      left={useBackButton()}
      contentClassName="gap-3"
      onRefresh={() => refetchQueries(queryClient, rosterKeys.all(hunt.id))}
    >
      <QueryOfflineBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(organizers) => (
          <>
            <ListGroup className="py-1">{organizers.map(renderOrganizer)}</ListGroup>
            <Text variant="detail" tone="secondary" className="px-1">
              Co-organizers edit and run the {getVocabulary(hunt).hunt}. Only the owner can delete
              it, transfer it or choose its organizers.
            </Text>
            {isOwner && hunt.status !== "archived" && <InvitationSection hunt={hunt} />}
            {!isOwner && <StopOrganizingRow huntId={hunt.id} />}
          </>
        )}
      </QueryContent>
      <OrganizerActions
        hunt={hunt}
        organizer={openOrganizer}
        onClose={() => setOpenOrganizer(null)}
      />
    </Screen>
  );
}

function StopOrganizingRow({ huntId }: { huntId: string }): ReactElement {
  const words = useVocabulary();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useToastAction();
  const stopMutation = useStopOrganizing(huntId, useCurrentUser().id);

  async function stopOrganizing(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Stop organizing?",
      message: `You’ll need a new code from the owner to organize this ${words.hunt} again.`,
      confirmLabel: "Stop",
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(stopMutation.mutateAsync(), `You no longer organize this ${words.hunt}`))
    ) {
      navigation.navigate("Main", { screen: "MyHunts" }, { pop: true });
    }
  }

  return (
    <ListGroup className="mt-3">
      <ListRow
        label="Stop organizing"
        icon={LogOut}
        isDestructive
        isDisabled={stopMutation.isPending}
        onPress={() => void stopOrganizing()}
      />
    </ListGroup>
  );
}
