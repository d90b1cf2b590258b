import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ChipRow } from "@/components/ui/chip";
import { ListGroup, SwitchRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast.provider";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { useDelayStart, useEndHunt, useExtendHunt } from "@/shared/api/schedule.queries";
import type { Hunt } from "@/shared/api/types";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatDay, formatDuration, formatTime } from "@/shared/domain/format-time";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useHuntPhase, useNow } from "@/shared/hooks/use-now";

import { ScheduleFormSheet, type ScheduleRequest } from "./schedule-form-sheet";

const DEFAULT_MINUTES = 15;
const MINUTE_OPTIONS = [5, 15, 30, 60, 120].map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutes * MINUTE_MS),
}));

interface ScheduleSheetProps {
  hunt: Hunt;
  onClose: () => void;
}

interface TimeShiftProps {
  label: string;
  /** The time to which `minutes` are added, in epoch milliseconds. */
  baseTime: number;
  minutes: number;
  onChange: (minutes: number) => void;
}

function TimeShift({ label, baseTime, minutes, onChange }: TimeShiftProps): ReactElement {
  const time = baseTime + minutes * MINUTE_MS;
  const day = formatDay(time, useNow(MINUTE_MS));
  return (
    <>
      <View accessible className="items-center">
        <Text variant="hero" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatTime(time)}
        </Text>
        <Text variant="detail" tone="secondary">
          {label} · {day}
        </Text>
      </View>
      <ChipRow
        options={MINUTE_OPTIONS}
        value={String(minutes)}
        onChange={(value) => onChange(Number(value))}
      />
    </>
  );
}

/** Returns a function that closes the sheet and confirms the change. */
function useFinishChange(onClose: () => void): (title: string) => void {
  const showToast = useToast();
  return (title) => {
    onClose();
    showToast({ tone: "success", title, message: "Everyone has been told." });
  };
}

export function DelayStartSheet({ hunt, onClose }: ScheduleSheetProps): ReactElement {
  const delayMutation = useDelayStart(hunt.id);
  const finishChange = useFinishChange(onClose);
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
  const [keepsEnd, setKeepsEnd] = useState(false);
  const delayMs = minutes * MINUTE_MS;
  const endTime = Date.parse(hunt.endsAt) + (keepsEnd ? 0 : delayMs);

  async function delayStart(request: ScheduleRequest): Promise<void> {
    const { startsAt } = await delayMutation.mutateAsync({ ...request, minutes, keepsEnd });
    finishChange(`Now starts at ${formatTime(startsAt)}`);
  }

  return (
    <ScheduleFormSheet
      title="Delay the start"
      notePlaceholder="We’re waiting out the rain"
      submitButton={{
        label: `Delay by ${formatDuration(delayMs)}`,
        isDisabled: Date.parse(hunt.startsAt) + delayMs >= endTime,
        disabledReason: getErrorCodeMessage("invalid_time_window"),
      }}
      onSubmit={delayStart}
      onClose={onClose}
    >
      <TimeShift
        label="New start"
        baseTime={Date.parse(hunt.startsAt)}
        minutes={minutes}
        onChange={setMinutes}
      />
      <ListGroup className="bg-surfaceRaised">
        <SwitchRow
          label="Move the end too"
          description={`Ends at ${formatTime(endTime)}`}
          isOn={!keepsEnd}
          onChange={(isOn) => setKeepsEnd(!isOn)}
        />
      </ListGroup>
    </ScheduleFormSheet>
  );
}

/** Extends a live hunt, or reopens one that has ended. */
export function ExtendSheet({
  hunt,
  onClose,
  onEndNow,
}: ScheduleSheetProps & { onEndNow: () => void }): ReactElement {
  const words = getVocabulary(hunt);
  const extendMutation = useExtendHunt(hunt.id);
  const finishChange = useFinishChange(onClose);
  const hasEnded = useHuntPhase(hunt) === "ended";
  const now = useNow();
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
  const duration = formatDuration(minutes * MINUTE_MS);

  async function extendHunt(request: ScheduleRequest): Promise<void> {
    const { endsAt } = await extendMutation.mutateAsync({ ...request, minutes });
    finishChange(`Now ends at ${formatTime(endsAt)}`);
  }

  return (
    <ScheduleFormSheet
      title={`${hasEnded ? "Reopen" : "Extend"} the ${words.hunt}`}
      message={
        hasEnded ? "Uncollected prizes for top ranks are decided again at the new end." : undefined
      }
      notePlaceholder={`Time for one more ${words.task}`}
      submitButton={{ label: hasEnded ? `Reopen for ${duration}` : `Extend by ${duration}` }}
      exitButton={hasEnded ? undefined : { label: "End now", onPress: onEndNow }}
      onSubmit={extendHunt}
      onClose={onClose}
    >
      <TimeShift
        label="New end"
        baseTime={hasEnded ? now : Date.parse(hunt.endsAt)}
        minutes={minutes}
        onChange={setMinutes}
      />
    </ScheduleFormSheet>
  );
}

export function EndNowSheet({ hunt, onClose }: ScheduleSheetProps): ReactElement {
  const endMutation = useEndHunt(hunt.id);
  const finishChange = useFinishChange(onClose);
  const words = getVocabulary(hunt);

  async function endHunt(request: ScheduleRequest): Promise<void> {
    const { endsAt } = await endMutation.mutateAsync(request);
    finishChange(`Ended at ${formatTime(endsAt)}`);
  }

  return (
    <ScheduleFormSheet
      title={`End the ${words.hunt} now?`}
      message={`All ${words.tasks} close at once, and everyone is told.`}
      notePlaceholder="Meet us back at the start"
      submitButton={{ label: `End ${words.hunt}`, variant: "danger" }}
      exitButton={{ label: "Keep it running", onPress: onClose }}
      onSubmit={endHunt}
      onClose={onClose}
    >
      <Notice
        tone="warning"
        icon={WifiOff}
        title="Phones without signal learn of it late"
        message="What they do meanwhile appears in Review, where you can credit it."
      />
    </ScheduleFormSheet>
  );
}
