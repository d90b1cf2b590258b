import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactElement, useRef, useState } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { getErrorMessage } from "@/shared/api/error-messages";
import { commentSchema } from "@/shared/api/photos.queries";
import type { Photo } from "@/shared/domain/photos";
import { useUserServices } from "@/shared/providers/user-services.provider";

export function CommentComposer({ photo }: { photo: Photo }): ReactElement {
  const { outbox } = useUserServices();
  const [draft, setDraft] = useState("");
  const [storageError, setStorageError] = useState<string>();
  // A second tap can precede the render that clears the draft.
  const isDraftSentRef = useRef(false);
  const isBlank = draft.trim() === "";
  const { data: body, error } = commentSchema.safeParse(draft);
  useDiscardGuard(!isBlank);

  function changeDraft(text: string): void {
    isDraftSentRef.current = false;
    setStorageError(undefined);
    setDraft(text);
  }

  function sendComment(): void {
    if (body === undefined || isDraftSentRef.current) return;
    isDraftSentRef.current = true;
    setDraft("");
    outbox
      .submit({ kind: "comment", huntId: photo.huntId, subjectId: photo.id, payload: { body } })
      .catch((cause: unknown) => {
        changeDraft(body);
        setStorageError(getErrorMessage(cause));
      });
  }

  return (
    <TextField
      label="Comment"
      isLabelHidden
      placeholder="Add a comment…"
      multiline
      value={draft}
      onChangeText={changeDraft}
      error={storageError ?? (isBlank ? undefined : error?.issues[0]?.message)}
      inputClassName="max-h-32 min-h-0 self-center pr-2"
      right={
        <IconButton
          icon={ArrowUp}
          label="Send comment"
          variant="accent"
          size="small"
          isDisabled={body === undefined}
          className="m-1.5 self-end"
          onPress={sendComment}
        />
      }
    />
  );
}
