import Timer from "lucide-react-native/icons/timer";
import type { ComponentProps, ReactElement } from "react";

import { StatusPill } from "@/components/ui/status-pill";
import { formatCountdown } from "@/shared/domain/format-time";
import { isCountdownHidden } from "@/shared/domain/hunt-phase";
import { useHuntPhase, useNow } from "@/shared/hooks/use-now";

import { HuntStatusPill } from "./hunt-status-pill";

/** "Starts in 4:59" or "Ends in 1:12:08", and the hunt's status when there is nothing to count. */
export function Countdown({ hunt, ...props }: ComponentProps<typeof HuntStatusPill>): ReactElement {
  const now = useNow();
  // `now` is up to a second old, so the phase decides when the countdown stops.
  const phase = useHuntPhase(hunt);
  if ((phase !== "upcoming" && phase !== "live") || isCountdownHidden(hunt, now)) {
    return <HuntStatusPill hunt={hunt} {...props} />;
  }
  const [prefix, time] =
    phase === "upcoming" ? ["Starts in", hunt.startsAt] : ["Ends in", hunt.endsAt];
  const label = `${prefix} ${formatCountdown(Date.parse(time) - now)}`;
  return <StatusPill icon={Timer} label={label} {...props} />;
}
