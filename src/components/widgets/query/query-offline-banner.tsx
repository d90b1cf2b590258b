import type { ReactElement } from "react";

import { OfflineBanner } from "@/components/ui/offline-banner";
import { formatDateTime, formatTime, isSameDay } from "@/shared/domain/format-time";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import { useNow } from "@/shared/hooks/use-now";
import { MINUTE_MS } from "@/shared/domain/duration";

interface QueryOfflineBannerProps {
  query: { dataUpdatedAt: number };
  className?: string;
}

/** While the app is offline, says when the query's cached copy was last updated. */
export function QueryOfflineBanner({
  query: { dataUpdatedAt },
  className,
}: QueryOfflineBannerProps): ReactElement | null {
  const now = useNow(MINUTE_MS);
  const isOffline = useIsOffline();
  if (!isOffline || dataUpdatedAt === 0) return null;
  const formatTimestamp = isSameDay(dataUpdatedAt, now) ? formatTime : formatDateTime;
  return <OfflineBanner lastUpdated={formatTimestamp(dataUpdatedAt)} className={className} />;
}
