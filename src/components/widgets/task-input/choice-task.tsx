import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import { useDevice } from "@/shared/providers/device.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";

import { AttemptNotice } from "./attempt-notice";
import type { TaskInputProps } from "./task-input";
import { TaskInputPanel } from "./task-input-panel";

const CHOICE_LETTERS = "ABCDEF";

export function ChoiceTask({ hunt, task, state, submission }: TaskInputProps): ReactElement {
  const { haptics } = useDevice();
  const isOffline = useIsOffline();
  const [pressedChoice, setPressedChoice] = useState<string | null>(null);
  const { choices, wrongChoices, wrongChoiceCost } = task;
  // A teammate's attempt or an organizer's edit can rule out the pressed choice.
  const answer = choices?.find(
    (choice) => choice === pressedChoice && !wrongChoices.includes(choice),
  );

  function selectChoice(choice: string): void {
    haptics.playSelection();
    submission.clearError();
    setPressedChoice(choice);
  }

  return (
    <TaskInputPanel
      hunt={hunt}
      task={task}
      submission={submission}
      media={<TaskArtwork hunt={hunt} illustration="thinkingFace" />}
      footer={
        <>
          <AttemptNotice state={state} errorMessage={submission.errorMessage} />
          <Button
            label="Submit"
            isDisabled={answer === undefined}
            isLoading={submission.isSubmitting}
            onPress={() => submission.submit({ answer })}
          />
        </>
      }
    >
      <Text variant="bodyStrong" className="text-[18px] leading-[25px]">
        {task.question}
      </Text>
      <View role="radiogroup" aria-label="Choices" className="gap-2">
        {choices?.map((choice, index) => (
          <ChoiceRow
            key={choice}
            choice={choice}
            letter={CHOICE_LETTERS.charAt(index)}
            cost={wrongChoiceCost}
            isWrong={wrongChoices.includes(choice)}
            isSelected={choice === answer}
            isDisabled={submission.isSubmitting}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </View>
      <Text variant="detail" tone="secondary">
        A wrong choice costs {formatCount(wrongChoiceCost, "point")}.
        {isOffline && " You’re offline, so you can save one choice. It’s checked later."}
      </Text>
    </TaskInputPanel>
  );
}

interface ChoiceRowProps {
  choice: string;
  letter: string;
  cost: number;
  isWrong: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ChoiceRow({
  choice,
  letter,
  cost,
  isWrong,
  isSelected,
  isDisabled,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={isWrong ? `${choice}, wrong` : choice}
      aria-checked={isSelected}
      disabled={isWrong || isDisabled}
      onPress={onPress}
      className={mergeClasses(
        "min-h-[52px] flex-row items-center gap-3 rounded-row border-2 border-transparent bg-surfaceInverseRaised py-1.5 pl-2.5 pr-4 active:opacity-70",
        isSelected && "border-accentFill bg-accent/10",
        isWrong && "bg-danger/10",
      )}
    >
      <View
        className={mergeClasses(
          "min-h-8 min-w-8 items-center justify-center rounded-full bg-white",
          isSelected && "bg-accentFill",
        )}
      >
        {isWrong ? (
          <Icon icon={X} tone="danger" size={18} />
        ) : (
          <Text variant="label" className={isSelected ? "text-text" : undefined}>
            {letter}
          </Text>
        )}
      </View>
      <Text
        variant="bodyStrong"
        tone={isWrong ? "secondary" : "primary"}
        className={mergeClasses("flex-1", isWrong && "line-through")}
      >
        {choice}
      </Text>
      {isWrong && (
        <Text variant="detailStrong" tone="danger" isTabular>
          −{formatNumber(cost)}
        </Text>
      )}
    </Pressable>
  );
}
