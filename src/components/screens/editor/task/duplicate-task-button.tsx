import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useToast } from "@/components/ui/toast.provider";
import { useDuplicateTask } from "@/shared/api/tasks.queries";
import type { Task } from "@/shared/api/types";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import type { EditorAction } from "../common/use-editor-action";

interface DuplicateTaskButtonProps {
  task: Task;
  hasChanges: boolean;
  runAction: EditorAction["runAction"];
}

/** Copies the saved task, and switches the editor to the copy. */
export function DuplicateTaskButton({
  task,
  hasChanges,
  runAction,
}: DuplicateTaskButtonProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<"TaskEditor">["navigation"]>();
  const showToast = useToast();
  const duplicateMutation = useDuplicateTask(task.huntId);

  async function duplicateTask(): Promise<void> {
    const copy = await duplicateMutation.mutateAsync(task.id);
    showToast({ tone: "success", message: "You’re now editing the copy" });
    navigation.setParams({ taskId: copy.id });
  }

  return (
    <Button
      label="Duplicate"
      icon={Copy}
      variant="secondary"
      isDisabled={hasChanges}
      disabledReason="Save your changes before duplicating."
      onPress={() => runAction(duplicateTask)}
    />
  );
}
