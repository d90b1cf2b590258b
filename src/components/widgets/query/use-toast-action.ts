import { useToast } from "@/components/ui/toast.provider";
import { getErrorMessage } from "@/shared/api/error-messages";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

/** Returns a function that awaits a request, toasts its outcome and resolves with whether it succeeded. */
export function useToastAction(): (
  request: Promise<unknown>,
  successMessage?: string,
) => Promise<boolean> {
  const words = useVocabulary();
  const showToast = useToast();
  return async (request, successMessage) => {
    try {
      await request;
      if (successMessage) showToast({ tone: "success", message: successMessage });
      return true;
    } catch (error) {
      showToast({ tone: "danger", message: getErrorMessage(error, words) });
      return false;
    }
  };
}
