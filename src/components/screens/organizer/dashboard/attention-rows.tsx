import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import MessageWarning from "lucide-react-native/icons/message-square-warning";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { useOpenReportCount } from "@/shared/api/moderation.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";

interface AttentionRowsProps {
  hunt: Hunt;
  pendingReviewCount: number;
}

/** The completions and reports that wait for an organizer's decision. */
export function AttentionRows({
  hunt,
  pendingReviewCount,
}: AttentionRowsProps): ReactElement | null {
  const navigation = useNavigation();
  const reportCount = useOpenReportCount(hunt);
  const huntId = hunt.id;
  const hasPendingReviews = pendingReviewCount > 0 && hunt.status === "launched";
  if (!hasPendingReviews && reportCount === 0) return null;

  return (
    <ListGroup className="border border-warning/40">
      {hasPendingReviews && (
        <ListRow
          label={`${formatCount(pendingReviewCount, "flagged completion")} to check`}
          left={<Icon icon={Flag} tone="warning" />}
          onPress={() => navigation.navigate("Review", { huntId, filter: "pending" })}
        />
      )}
      {reportCount > 0 && (
        <ListRow
          label={formatCount(reportCount, "open report")}
          left={<Icon icon={MessageWarning} tone="warning" />}
          onPress={() => navigation.navigate("Review", { huntId, tab: "reports" })}
        />
      )}
    </ListGroup>
  );
}
