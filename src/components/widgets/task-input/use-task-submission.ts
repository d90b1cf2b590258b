import { StackActions, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import { getErrorMessage } from "@/shared/api/error-messages";
import { useOwnStanding } from "@/shared/api/leaderboard.queries";
import type { Task } from "@/shared/api/types";
import { type SubmittedTask, usePlayActions } from "@/shared/hooks/use-play-actions";
import type { RootStackParams } from "@/shared/interfaces/routes";
import type { OutboxPayload } from "@/shared/outbox/outbox-entry";
import { useDevice } from "@/shared/providers/device.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

export interface TaskSubmission {
  /** Stays true after a success, while the result overlay replaces the screen. */
  isSubmitting: boolean;
  /** True once the screen holds a photo, which a teammate's completion must not discard. */
  hasDraft: boolean;
  markDraft: () => void;
  /** Why the last attempt on this screen failed, in the user's words. */
  errorMessage: string | null;
  submit: (payload: OutboxPayload<"completion">, photoUri?: string) => Promise<void>;
  /** Completes the task without evidence. Only a preview has it. */
  skip?: () => Promise<void>;
  /** Shows an error that the phone detected, with the error haptic. */
  showError: (message: string) => void;
  clearError: () => void;
}

/** Submits a task, and opens the result overlay unless it is refused. */
export function useTaskSubmission(task: Task): TaskSubmission {
  const words = useVocabulary();
  const { id: taskId, huntId } = task;
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { submitTask, skipTask } = usePlayActions();
  const previousRank = useOwnStanding(huntId)?.rank ?? undefined;
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [hasDraft, setHasDraft] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The ref also blocks a second scan or key press that arrives before the next render.
  const isSubmittingRef = useRef(false);

  function updateIsSubmitting(value: boolean): void {
    isSubmittingRef.current = value;
    setIsSubmitting(value);
  }

  function showError(message: string): void {
    haptics.playError();
    setErrorMessage(message);
  }

  function openResult({ earnedRewardIds }: SubmittedTask): void {
    if (!navigation.isFocused()) return updateIsSubmitting(false);
    const params: RootStackParams["TaskResult"] = { huntId, taskId, previousRank, earnedRewardIds };
    navigation.dispatch(StackActions.replace("TaskResult", params));
  }

  async function runSubmission(send: () => Promise<SubmittedTask>): Promise<void> {
    if (isSubmittingRef.current) return;
    updateIsSubmitting(true);
    setErrorMessage(null);
    try {
      openResult(await send());
    } catch (error) {
      updateIsSubmitting(false);
      showError(getErrorMessage(error, words));
    }
  }

  return {
    isSubmitting,
    hasDraft,
    markDraft: () => setHasDraft(true),
    errorMessage,
    submit: (payload, photoUri) => runSubmission(() => submitTask(task, payload, photoUri)),
    skip: skipTask && (() => runSubmission(() => skipTask(task))),
    showError,
    clearError: () => setErrorMessage(null),
  };
}
