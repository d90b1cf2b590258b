import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import type { Hunt } from "@/shared/api/types";
import {
  type Author,
  type ContentReference,
  REPORT_REASON_LABELS,
  type ReportReason,
} from "@/shared/domain/photos";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import { useContentActions } from "./use-content-actions";

const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];

export interface MenuContent extends ContentReference {
  author: Author;
  hidden: boolean;
}

interface ContentMenuProps {
  hunt: Hunt;
  /** Null while the menu is closed. */
  content: MenuContent | null;
  onClose: () => void;
  /** Called once the user has deleted the content or blocked its author. */
  onRemoved: (content: MenuContent) => void;
}

/** What the user may do with a photo or comment: delete, hide, report or block. */
export function ContentMenu({
  hunt,
  content,
  onClose,
  onRemoved,
}: ContentMenuProps): ReactElement | null {
  const user = useCurrentUser();
  const { setHidden, deleteContent, reportContent, blockUser } = useContentActions(hunt.id);
  const [reportedContent, setReportedContent] = useState<MenuContent | null>(null);

  if (reportedContent) {
    return (
      <ActionSheet
        key="report"
        isOpen
        onClose={() => setReportedContent(null)}
        title={`Report this ${reportedContent.type}`}
        message="Tell the organizer what’s wrong. Your name isn’t shown."
        actions={REPORT_REASONS.map((reason) => ({
          label: REPORT_REASON_LABELS[reason],
          onPress: () => reportContent(reportedContent, reason),
        }))}
      />
    );
  }
  if (!content) return null;

  const { type, hidden } = content;
  const { id: authorId, displayName } = content.author;
  const isOwn = authorId === user.id;
  const actions: SheetAction[] = [];
  if (hunt.isOrganizer) {
    actions.push({
      label: `${hidden ? "Unhide" : "Hide"} ${type}`,
      description: hidden ? "Everyone will see it again" : "Only organizers will see it",
      icon: hidden ? Eye : EyeOff,
      onPress: () => setHidden(content, !hidden),
    });
  } else if (!isOwn) {
    actions.push({
      label: `Report ${type}`,
      icon: Flag,
      onPress: () => setReportedContent(content),
    });
  }
  if (isOwn) {
    actions.push({
      label: `Delete ${type}`,
      icon: Trash,
      isDestructive: true,
      onPress: async () => (await deleteContent(content)) && onRemoved(content),
    });
  } else if (authorId !== null) {
    actions.push({
      label: `Block ${displayName}`,
      icon: Ban,
      isDestructive: true,
      onPress: async () => (await blockUser(authorId, displayName)) && onRemoved(content),
    });
  }

  const title = isOwn ? `Your ${type}` : `${displayName}’s ${type}`;
  return <ActionSheet key="menu" isOpen onClose={onClose} title={title} actions={actions} />;
}
