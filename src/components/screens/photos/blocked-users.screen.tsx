import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup, ListRow } from "@/components/ui/list";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { type BlockedUser, useBlockedUsers, useSetUserBlocked } from "@/shared/api/blocks.queries";
import { getPagingProps } from "@/shared/api/paging";
import { formatDate } from "@/shared/domain/format-time";
import { useBackButton } from "@/shared/hooks/use-header-buttons";

export function BlockedUsersScreen(): ReactElement {
  const query = useBlockedUsers();
  return (
    <Screen title="Blocked users" left={useBackButton()} layout="fill">
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} className="px-gutter" />}>
        {(users) => (
          <PagedList
            data={users}
            renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              users.length > 0 ? (
                <Text variant="detail" tone="secondary" className="px-1 pb-4 pt-2">
                  You don’t see their photos or comments in any hunt. They aren’t told.
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                illustration="speechBalloon"
                title="Nobody is blocked"
                message="To block someone, open the options of their photo or comment."
                className="px-0 pt-[35%]"
              />
            }
            {...getPagingProps(query)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const runAction = useToastAction();
  const { mutateAsync: setUserBlocked } = useSetUserBlocked();

  async function unblockUser(): Promise<void> {
    await runAction(
      setUserBlocked({ userId: user.id, isBlocked: false }),
      `${user.displayName} is unblocked`,
    );
  }

  return (
    <ListGroup>
      <ListRow
        label={user.displayName}
        description={`Since ${formatDate(user.blockedAt)}`}
        left={<UserAvatar user={user} size={44} />}
        right={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${user.displayName}`}
            variant="secondary"
            size="small"
            onPress={unblockUser}
          />
        }
      />
    </ListGroup>
  );
}
