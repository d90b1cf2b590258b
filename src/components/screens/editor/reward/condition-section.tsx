import Star from "lucide-react-native/icons/star";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { Field } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { FormNumberField } from "@/components/widgets/form/form-fields";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { colors } from "@/shared/theme/tokens";

import { type TileOption, TilePicker } from "../common/tile-picker";
import { REWARD_LIMITS, type RewardFormControl, type RewardFormValues } from "./reward-form.schema";

const THRESHOLD_STEP = 50;

const conditionOptions: TileOption<RewardFormValues["condition"]>[] = [
  { value: "threshold", label: "By points", icon: Star, color: colors.accentText },
  { value: "rank", label: "By rank", icon: Trophy, color: colors.warning },
];

interface ConditionSectionProps {
  control: RewardFormControl;
  hunt: Hunt;
}

export function ConditionSection({ control, hunt }: ConditionSectionProps): ReactElement {
  const words = getVocabulary(hunt);
  const { field } = useController({ control, name: "condition" });
  return (
    <>
      <Field label="How it’s earned">
        <TilePicker
          label="How it’s earned"
          options={conditionOptions}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value === "threshold" ? (
        <ThresholdField control={control} hunt={hunt} />
      ) : (
        <FormNumberField
          control={control}
          name="topRank"
          label="Top places"
          hint={`Goes to the leading ${hunt.teamMode ? "teams" : words.players} when the ${words.hunt} ends.`}
          min={REWARD_LIMITS.topRank.minimum}
          max={REWARD_LIMITS.topRank.maximum}
        />
      )}
    </>
  );
}

function ThresholdField({ control, hunt }: ConditionSectionProps): ReactElement {
  const words = getVocabulary(hunt);
  const thresholdPoints = Number(useWatch({ control, name: "thresholdPoints" }));
  const isUnreachable = hunt.taskCount > 0 && thresholdPoints > hunt.totalPoints;
  return (
    <>
      <FormNumberField
        control={control}
        name="thresholdPoints"
        label="Points needed"
        hint="Goes to everyone who reaches this score."
        min={REWARD_LIMITS.thresholdPoints.minimum}
        max={REWARD_LIMITS.thresholdPoints.maximum}
        step={THRESHOLD_STEP}
      />
      {isUnreachable && (
        <Notice
          tone="warning"
          message={`The ${words.tasks} add up to ${formatCount(hunt.totalPoints, "point")}, so nobody can earn this yet.`}
        />
      )}
    </>
  );
}
