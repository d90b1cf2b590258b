import type { ReactElement, ReactNode } from "react";
import type { FieldValues, UseFormHandleSubmit } from "react-hook-form";

import { EditorNotice } from "@/components/screens/editor/common/editor-notice";
import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useSheetDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import {
  type Decision,
  type ReviewedCompletion,
  useDecideCompletion,
} from "@/shared/api/review.queries";

export interface CompletionSheetProps {
  huntId: string;
  completion: ReviewedCompletion;
  onClose: () => void;
}

interface DecisionSheetProps extends CompletionSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Closing the sheet then asks for confirmation. */
  hasTypedText: boolean;
  handleSubmit: UseFormHandleSubmit<FieldValues, Decision>;
  children: ReactNode;
}

/** The frame of a form whose output is a decision on one completion. */
export function DecisionSheet({
  huntId,
  completion,
  onClose,
  title,
  message,
  submitLabel,
  isDestructive = false,
  hasTypedText,
  handleSubmit,
  children,
}: DecisionSheetProps): ReactElement {
  const requestClose = useSheetDiscardGuard(hasTypedText);
  const { errorMessage, runAction } = useEditorAction();
  const decideMutation = useDecideCompletion(huntId);

  async function sendDecision(decision: Decision): Promise<void> {
    await decideMutation.mutateAsync({ completionId: completion.id, ...decision });
    onClose();
  }

  return (
    <Sheet isOpen title={title} message={message} onClose={() => requestClose(onClose)}>
      {children}
      <EditorNotice errorMessage={errorMessage} />
      <Button
        label={submitLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={() => runAction(handleSubmit(sendDecision))}
      />
    </Sheet>
  );
}
