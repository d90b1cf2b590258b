import { useConfirm } from "@/components/ui/confirm.provider";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { useSetUserBlocked } from "@/shared/api/blocks.queries";
import {
  useDeleteContent,
  useDismissReport,
  useReportContent,
  useSetContentHidden,
} from "@/shared/api/moderation.queries";
import type { ContentReference, ReportReason } from "@/shared/domain/photos";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

const CONTENT_NAMES = { photo: "Photo", comment: "Comment" };

const DELETION_MESSAGES = {
  photo: "It will be gone for everyone, with its likes and comments. You keep your points.",
  comment: "It will be gone for everyone.",
};

/** Each action resolves with whether it was carried out. */
interface ContentActions {
  setHidden: (content: ContentReference, hidden: boolean) => Promise<boolean>;
  deleteContent: (content: ContentReference) => Promise<boolean>;
  reportContent: (content: ContentReference, reason: ReportReason) => Promise<boolean>;
  dismissReport: (reportId: string) => Promise<boolean>;
  blockUser: (userId: string, displayName: string) => Promise<boolean>;
}

/** The moderation of a hunt's photos and comments, with confirmations and result toasts. */
export function useContentActions(huntId: string): ContentActions {
  const words = useVocabulary();
  const confirm = useConfirm();
  const runAction = useToastAction();
  const hiding = useSetContentHidden(huntId);
  const deletion = useDeleteContent(huntId);
  const reporting = useReportContent();
  const dismissal = useDismissReport(huntId);
  const blocking = useSetUserBlocked();

  return {
    setHidden: ({ type, id }, hidden) =>
      runAction(
        hiding.mutateAsync({ type, id, hidden }),
        `${CONTENT_NAMES[type]} ${hidden ? `hidden from ${words.players}` : "visible again"}`,
      ),

    async deleteContent({ type, id }) {
      const isConfirmed = await confirm({
        title: `Delete this ${type}?`,
        message: DELETION_MESSAGES[type],
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return runAction(deletion.mutateAsync({ type, id }), `${CONTENT_NAMES[type]} deleted`);
    },

    reportContent: ({ type, id }, reason) =>
      runAction(
        reporting.mutateAsync({ type, id, reason }),
        "Thanks. The organizer will take a look.",
      ),

    dismissReport: (reportId) => runAction(dismissal.mutateAsync(reportId), "Report dismissed"),

    async blockUser(userId, displayName) {
      const isConfirmed = await confirm({
        title: `Block ${displayName}?`,
        message:
          "You won’t see their photos or comments in any hunt, and they won’t be told. You can unblock them in Settings.",
        confirmLabel: "Block",
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      const request = blocking.mutateAsync({ userId, isBlocked: true });
      return runAction(request, `${displayName} is blocked`);
    },
  };
}
