import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Overlay } from "@/components/ui/overlay";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { TaskTypeIcon } from "@/components/widgets/task/task-type-icon";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Task } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";

interface PickerOverlayProps {
  title: string;
  onClose: () => void;
  /** Offers to remove the current choice. */
  onClear?: () => void;
  children: ReactNode;
}

/** Covers the screen with a list to pick from. */
export function PickerOverlay({
  title,
  onClose,
  onClear,
  children,
}: PickerOverlayProps): ReactElement {
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Screen
        title={title}
        layout="fill"
        left={{ type: "close", onPress: onClose }}
        footer={onClear && <Button label="Clear filter" variant="secondary" onPress={onClear} />}
      >
        {children}
      </Screen>
    </Overlay>
  );
}

interface TaskPickerProps {
  huntId: string;
  selectedTaskId?: string;
  onSelect: (task: Task) => void;
}

export function TaskPicker({ huntId, selectedTaskId, onSelect }: TaskPickerProps): ReactElement {
  return (
    <QueryContent query={useTasks(huntId)} skeleton={<SkeletonList className="px-gutter" />}>
      {(tasks) => (
        <PagedList
          data={tasks}
          keyExtractor={({ id }) => id}
          renderItem={({ item: task }) => (
            <ListGroup>
              <ListRow
                label={task.title}
                description={formatCount(task.points, "point")}
                left={<TaskTypeIcon type={task.type} />}
                right={task.id === selectedTaskId && <Icon icon={Check} tone="accent" />}
                hasChevron={false}
                onPress={() => onSelect(task)}
              />
            </ListGroup>
          )}
        />
      )}
    </QueryContent>
  );
}
