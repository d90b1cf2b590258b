import Timer from "lucide-react-native/icons/timer";
import type { ComponentProps, ReactElement } from "react";

import { StatusPill } from "@/components/ui/status-pill";
import { formatCountdown } from "@/shared/domain/format-time";
import { getHuntPhase, getNextPhaseTime, isCountdownHidden } from "@/shared/domain/hunt-phase";
import { useNow } from "@/shared/hooks/use-now";

import { HuntStatusPill } from "./hunt-status-pill";

/** "Starts in 4:59" or "Ends in 1:12:08", and the hunt's status when there is nothing to count. */
export function Countdown({ hunt, ...props }: ComponentProps<typeof HuntStatusPill>): ReactElement {
  const now = useNow();
  const nextPhaseTime = getNextPhaseTime(hunt, now);
  if (nextPhaseTime === null || isCountdownHidden(hunt, now)) {
    return <HuntStatusPill hunt={hunt} {...props} />;
  }
  const prefix = getHuntPhase(hunt, now) === "upcoming" ? "Starts in" : "Ends in";
  const label = `${prefix} ${formatCountdown(nextPhaseTime - now)}`;
  return <StatusPill icon={Timer} label={label} {...props} />;
}
