import Archive from "lucide-react-native/icons/archive";
import ImageOff from "lucide-react-native/icons/image-off";
import Trash from "lucide-react-native/icons/trash";
import Trophy from "lucide-react-native/icons/trophy";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { IconTile } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { useToast } from "@/components/ui/toast.provider";
import { AccountIntro } from "@/components/widgets/account/account-intro";
import { QueryContent } from "@/components/widgets/query/query-content";
import { type OwnedHunt, useDeleteAccount, useOwnedHunts } from "@/shared/api/account.queries";
import { getErrorMessage } from "@/shared/api/error-messages";
import { getPagingProps } from "@/shared/api/paging";
import { useBackButton } from "@/shared/hooks/use-header-buttons";

const OUTCOME_TILES = {
  deleted: { icon: Trash, tone: "danger" },
  transferred: { icon: UserCheck, tone: "success" },
  archived: { icon: Archive, tone: "warning" },
} as const;

function describeOutcome({ outcome, successorName }: OwnedHunt): string {
  if (outcome === "deleted") return "Will be deleted";
  if (outcome === "archived") return "Will end and be archived";
  return `Will pass to ${successorName ?? "a co-organizer"}`;
}

function renderHunt({ item: hunt }: { item: OwnedHunt }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        label={hunt.title}
        description={describeOutcome(hunt)}
        left={<IconTile {...OUTCOME_TILES[hunt.outcome]} size={44} />}
      />
    </ListGroup>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const huntsQuery = useOwnedHunts();
  const deletion = useDeleteAccount();
  const confirm = useConfirm();
  const showToast = useToast();

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete your account?",
      message: "It’s deleted on all of your phones. Your recovery code won’t bring it back.",
      typedConfirmation: "delete",
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync().then(
      () => showToast({ tone: "success", message: "Your account was deleted" }),
      // The footer shows the mutation's error.
      () => undefined,
    );
  }

  return (
    <Screen
      title="Delete account"
      left={useBackButton()}
      layout="fill"
      footer={
        huntsQuery.data && (
          <View className="gap-3">
            {deletion.error && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
            <Button label="Delete my account" variant="danger" onPress={deleteAccount} />
          </View>
        )
      }
    >
      <QueryContent
        query={huntsQuery}
        skeleton={<SkeletonList rowCount={4} className="gap-2 px-gutter pt-2" />}
      >
        {(hunts) => (
          <PagedList
            {...getPagingProps(huntsQuery)}
            data={hunts}
            keyExtractor={(hunt) => hunt.id}
            renderItem={renderHunt}
            ListHeaderComponent={<DeletionSummary hasHunts={hunts.length > 0} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function DeletionSummary({ hasHunts }: { hasHunts: boolean }): ReactElement {
  return (
    <View className="gap-3 pb-3">
      <AccountIntro
        illustration="warning"
        title="This can’t be undone"
        message="Here’s what happens when you go."
      />
      <ListGroup className="py-1.5">
        <ListRow
          icon={ImageOff}
          label="Your content is erased"
          description="Your name, photos, images, comments, likes, answers and locations."
        />
        <ListRow
          icon={Trophy}
          label="Your points stay"
          description="Leaderboards list them under “Deleted player”, so results stay fair."
        />
      </ListGroup>
      {hasHunts && <SectionHeader title="Hunts that you own" className="pt-3" />}
    </View>
  );
}
