import type { ReactElement } from "react";

import { MINUTE_MS } from "@/shared/domain/duration";
import { formatRelativeTime } from "@/shared/domain/format-time";
import { useNow } from "@/shared/hooks/use-now";

/** Text such as "5 min ago" that keeps itself current. It belongs inside a `Text`. */
export function RelativeTime({ time }: { time: string }): ReactElement {
  return <>{formatRelativeTime(time, useNow(MINUTE_MS))}</>;
}
