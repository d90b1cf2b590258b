import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { PrintRow } from "@/components/widgets/print/print-row";
import { QueryContent } from "@/components/widgets/query/query-content";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { API_LIMITS } from "@/shared/api/limits.generated";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { AddItemFooter } from "../common/add-item-footer";
import { EditorGate } from "../common/editor-gate";
import { TaskListRow } from "./task-list-row";
import { useTaskOrder } from "./use-task-order";

export function TaskListScreen({ route }: RootScreenProps<"TaskList">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title="Tasks">
      {(hunt) => <TaskList hunt={hunt} />}
    </EditorGate>
  );
}

function TaskList({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const backButton = useBackButton();
  const huntId = hunt.id;
  const tasksQuery = useTasks(huntId);
  const { tasks, moveTask } = useTaskOrder(huntId, tasksQuery.data ?? []);
  const isFull = tasks.length >= API_LIMITS.tasksPerHunt;
  const canImport = !isFull && hunt.status !== "archived";

  function openImport(): void {
    navigation.navigate("ImportTasks", { huntId });
  }

  return (
    <Screen
      title={capitalizeText(words.tasks)}
      subtitle={
        hunt.taskCount > 0 &&
        `${formatCount(hunt.taskCount, words.task)} · ${formatCount(hunt.totalPoints, "point")}`
      }
      left={backButton}
      right={canImport && <IconButton icon={FileUp} label="Import" onPress={openImport} />}
      layout="fill"
      footer={
        <AddItemFooter
          hunt={hunt}
          label={`Add ${words.task}`}
          limitMessage={isFull ? getErrorCodeMessage("task_limit_reached", words) : undefined}
          onPress={() => navigation.navigate("TaskEditor", { huntId })}
        />
      }
    >
      <QueryContent query={tasksQuery} skeleton={<SkeletonList className="px-gutter" />}>
        {() => (
          <PagedList
            data={tasks}
            keyExtractor={({ id }) => id}
            onRefresh={tasksQuery.refetch}
            renderItem={({ item: task, index }) => (
              <TaskListRow
                task={task}
                prerequisite={tasks.find(({ id }) => id === task.prerequisiteTaskId)}
                isFirst={index === 0}
                isLast={index === tasks.length - 1}
                isReadOnly={hunt.status === "archived"}
                onPress={() => navigation.navigate("TaskEditor", { huntId, taskId: task.id })}
                onMove={(offset) => moveTask({ taskId: task.id, order: index + offset })}
              />
            )}
            ListHeaderComponent={
              tasks.some(({ type }) => type === "qr") ? (
                <ListGroup className="mb-4">
                  <PrintRow hunt={hunt} />
                </ListGroup>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                illustration="map"
                title={`No ${words.tasks} yet`}
                message="Add a photo to take, a question to answer, a code to scan or a place to reach."
                className="px-0 pt-[25%]"
              >
                <Button
                  label="Import a spreadsheet"
                  size="small"
                  icon={FileUp}
                  variant="secondary"
                  onPress={openImport}
                />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
