import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { useImageField } from "@/components/widgets/media/use-image-field";
import { getQueryData } from "@/components/widgets/query/query-content";
import {
  type Reward,
  useCreateReward,
  useDeleteReward,
  useRewards,
  useUpdateReward,
} from "@/shared/api/rewards.queries";
import type { Hunt } from "@/shared/api/types";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { getChangedFields } from "../common/changed-fields";
import { EditorGate, MissingItemScreen } from "../common/editor-gate";
import { EditorNotice } from "../common/editor-notice";
import { useEditorAction } from "../common/use-editor-action";
import { ConditionSection } from "./condition-section";
import {
  getRewardValues,
  REWARD_LIMITS,
  rewardFormSchema,
  type RewardRequest,
} from "./reward-form.schema";
import { RewardImageSection } from "./reward-image-section";

export function RewardEditorScreen({ route }: RootScreenProps<"RewardEditor">): ReactElement {
  const { huntId, rewardId } = route.params;
  const rewardsQuery = useRewards(huntId);
  const reward = getQueryData(rewardsQuery)?.find(({ id }) => id === rewardId);

  if (rewardId && !reward) return <MissingItemScreen title="Edit reward" query={rewardsQuery} />;
  return (
    <EditorGate huntId={huntId} title={reward ? "Edit reward" : "New reward"}>
      {(hunt) => <RewardEditor key={rewardId} hunt={hunt} reward={reward} />}
    </EditorGate>
  );
}

function RewardEditor({ hunt, reward }: { hunt: Hunt; reward?: Reward }): ReactElement {
  const words = getVocabulary(hunt);
  const backButton = useBackButton();
  const confirm = useConfirm();
  const { errorMessage, runAction } = useEditorAction();
  const createMutation = useCreateReward(hunt.id);
  const updateMutation = useUpdateReward(hunt.id);
  const deleteMutation = useDeleteReward(hunt.id);
  // Edits are measured against the opened copy, so that saving keeps a co-organizer's changes.
  const [initialReward] = useState(reward);
  const form = useForm({
    resolver: zodResolver(rewardFormSchema),
    mode: "onTouched",
    defaultValues: getRewardValues(initialReward),
  });
  const { control, formState, handleSubmit } = form;
  const image = useImageField({ form, name: "imageKey", label: "image", format: "photo" });
  const isUploading = image.progress !== null;
  const { leaveScreen } = useDiscardGuard(formState.isDirty || isUploading);

  async function saveReward(request: RewardRequest): Promise<void> {
    if (initialReward) {
      const changes = getChangedFields(request, initialReward);
      await updateMutation.mutateAsync({ rewardId: initialReward.id, ...changes });
    } else {
      await createMutation.mutateAsync(request);
    }
    leaveScreen();
  }

  async function deleteReward({ id, name }: Reward): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this reward?",
      message: hunt.hasCompletions
        ? `${capitalizeText(words.players)} who have earned “${name}” will lose it.`
        : `Nobody has earned “${name}” yet.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync(id);
    leaveScreen();
  }

  return (
    <Screen
      title={reward ? "Edit reward" : "New reward"}
      left={backButton}
      right={
        reward && (
          <IconButton
            icon={Trash}
            label="Delete reward"
            onPress={() => void runAction(() => deleteReward(reward))}
          />
        )
      }
      contentClassName="gap-3"
      footer={
        <>
          <EditorNotice errorMessage={errorMessage} />
          <Button
            label="Save reward"
            isLoading={isUploading}
            onPress={() => runAction(handleSubmit(saveReward))}
          />
        </>
      }
    >
      <RewardImageSection control={control} image={image} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={`What do ${words.players} win?`}
        characterLimit={REWARD_LIMITS.name.maxLength}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Optional: where and how to collect it"
        characterLimit={REWARD_LIMITS.description.maxLength}
        multiline
        inputClassName="min-h-20"
      />
      <ConditionSection control={control} hunt={hunt} />
    </Screen>
  );
}
