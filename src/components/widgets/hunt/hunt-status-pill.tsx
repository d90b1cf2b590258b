import type { ComponentProps, ReactElement } from "react";

import { StatusPill } from "@/components/ui/status-pill";
import type { Tone } from "@/components/ui/surface";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatHuntStatus, type HuntPhase, type ScheduledHunt } from "@/shared/domain/hunt-phase";
import { useHuntPhase, useNow } from "@/shared/hooks/use-now";

const phaseTones: Record<HuntPhase, Tone> = {
  draft: "secondary",
  upcoming: "warning",
  live: "success",
  ended: "accent",
  archived: "secondary",
};

interface HuntStatusPillProps extends Pick<
  ComponentProps<typeof StatusPill>,
  "variant" | "className"
> {
  hunt: ScheduledHunt;
}

/** "Draft", "Starts in 6 days", "Live · 1 h 12 min left", "Self-guided tour", "Ended" or "Archived". */
export function HuntStatusPill({ hunt, ...props }: HuntStatusPillProps): ReactElement {
  const phase = useHuntPhase(hunt);
  const now = useNow(MINUTE_MS);
  return (
    <StatusPill label={formatHuntStatus(hunt, phase, now)} tone={phaseTones[phase]} {...props} />
  );
}
