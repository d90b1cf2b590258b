import { useState } from "react";

import { getErrorMessage } from "@/shared/api/error-messages";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

export interface EditorAction {
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  isRunning: boolean;
  /** Runs `action` and stores the message of its failure. Never rejects. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

/** Tracks the requests that a screen sends, so that it shows one error and blocks a second tap. */
export function useEditorAction(): EditorAction {
  const words = useVocabulary();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunning) return;
    setErrorMessage(null);
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, words));
    } finally {
      setIsRunning(false);
    }
  }

  return { errorMessage, setErrorMessage, isRunning, runAction };
}
