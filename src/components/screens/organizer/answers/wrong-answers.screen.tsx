import type { ReactElement } from "react";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { refetchQueries } from "@/shared/api/cache-updates";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt } from "@/shared/api/types";
import { wrongAnswerKeys } from "@/shared/api/wrong-answers.queries";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { QuestionCard } from "./question-card";

const TITLE = "Wrong answers";

export function WrongAnswersScreen({ route }: RootScreenProps<"WrongAnswers">): ReactElement {
  const { huntId, taskId } = route.params;
  return (
    <EditorGate huntId={huntId} title={TITLE}>
      {(hunt) => <WrongAnswers hunt={hunt} taskId={taskId} />}
    </EditorGate>
  );
}

function WrongAnswers({ hunt, taskId }: { hunt: Hunt; taskId?: string }): ReactElement {
  const words = getVocabulary(hunt);
  const { queryClient } = useUserServices();
  const query = useTasks(hunt.id);
  return (
    <Screen
      title={TITLE}
      subtitle={`Accept one to credit its ${words.players}`}
      left={useBackButton()}
      layout="fill"
    >
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <QueryContent
        query={query}
        skeleton={<SkeletonList rowCount={3} rowClassName="h-44" className="px-gutter" />}
      >
        {(tasks) => (
          <PagedList
            data={tasks.filter(({ id, type }) => type === "question" && id === (taskId ?? id))}
            renderItem={({ item }) => <QuestionCard key={item.id} hunt={hunt} task={item} />}
            keyExtractor={({ id }) => id}
            gap={12}
            onRefresh={() => refetchQueries(queryClient, wrongAnswerKeys.scope(hunt.id))}
            ListEmptyComponent={
              <EmptyState
                illustration="thinkingFace"
                title="No questions"
                message={`Add a question ${words.task}, and its most frequent wrong answers appear here.`}
                className="px-0 pt-[35%]"
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
