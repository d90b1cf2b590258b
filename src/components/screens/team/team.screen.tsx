import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup, ListRow } from "@/components/ui/list";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { TeamSummary } from "@/components/widgets/team/team-summary";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { useHunt } from "@/shared/api/hunts.queries";
import { getPagingProps } from "@/shared/api/paging";
import { useProgress } from "@/shared/api/progress.queries";
import { type TeamMember, useTeamMembers } from "@/shared/api/teams.queries";
import type { Progress } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { getVocabulary, type Vocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

export function TeamScreen({ route }: RootScreenProps<"Team">): ReactElement {
  const { huntId } = route.params;
  useHuntSubscription(huntId);
  return (
    <Screen title="Your team" left={useBackButton()} layout="fill">
      <TeamContent huntId={huntId} />
    </Screen>
  );
}

function TeamContent({ huntId }: { huntId: string }): ReactElement {
  const huntQuery = useHunt(huntId);
  const progressQuery = useProgress(huntId);
  const membersQuery = useTeamMembers(huntId);
  const hunt = getQueryData(huntQuery);
  const progress = getQueryData(progressQuery);
  const refetchTeam = (): Promise<unknown> =>
    Promise.all([huntQuery.refetch(), progressQuery.refetch(), membersQuery.refetch()]);

  if (!hunt || !progress) {
    return (
      <QueryFallback
        query={{
          data: undefined,
          error: huntQuery.error ?? progressQuery.error,
          refetch: refetchTeam,
        }}
        skeleton={<SkeletonList className="shrink overflow-hidden px-gutter" />}
      />
    );
  }
  const { team } = progress;
  if (!team) {
    return (
      <EmptyState
        illustration="people"
        title="No teams"
        message={`Everyone takes part in this ${getVocabulary(hunt).hunt} on their own.`}
      />
    );
  }

  return (
    <>
      <QueryOfflineBanner query={progressQuery} className="mx-gutter mb-3" />
      <PagedList
        {...getPagingProps(membersQuery)}
        onRefresh={refetchTeam}
        data={membersQuery.data}
        keyExtractor={({ participantId }) => participantId}
        renderItem={({ item }) => (
          <MemberRow words={getVocabulary(hunt)} member={item} progress={progress} />
        )}
        ListHeaderComponent={
          <View className="gap-6 pb-3">
            <TeamSummary hunt={hunt} team={team} progress={progress} />
            <SectionHeader title={formatCount(team.memberCount, "member")} />
          </View>
        }
        ListEmptyComponent={
          <QueryFallback query={membersQuery} skeleton={<SkeletonList rowCount={2} />} />
        }
      />
    </>
  );
}

interface MemberRowProps {
  words: Vocabulary;
  member: TeamMember;
  progress: Progress;
}

function MemberRow({ words, member, progress }: MemberRowProps): ReactElement {
  const completions = progress.completions.filter(
    ({ participantId }) => participantId === member.participantId,
  );
  // A completion that does not score can still carry a bonus.
  const points = completions.reduce((sum, { pointsAwarded }) => sum + pointsAwarded, 0);
  const isOwn = member.participantId === progress.participantId;
  const taskCount = formatCount(
    completions.filter(({ isScoring }) => isScoring).length,
    words.task,
  );
  return (
    <ListGroup>
      <ListRow
        left={<UserAvatar user={{ ...member, id: member.participantId }} />}
        label={member.displayName}
        description={isOwn ? `You · ${taskCount}` : taskCount}
        value={formatCount(points, "point")}
      />
    </ListGroup>
  );
}
