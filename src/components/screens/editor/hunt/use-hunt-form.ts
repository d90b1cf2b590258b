import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useToast } from "@/components/ui/toast.provider";
import { useCreateHunt, useLaunchHunt, useUpdateHunt } from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useAppServices } from "@/shared/providers/app-services.provider";
import { useDevice } from "@/shared/providers/device.provider";

import { getChangedFields } from "../common/changed-fields";
import { type EditorAction, useEditorAction } from "../common/use-editor-action";
import {
  getHuntValues,
  getNewHuntValues,
  huntFormSchema,
  type HuntFormValues,
} from "./hunt-form.schema";

interface HuntForm {
  form: UseFormReturn<HuntFormValues>;
  action: EditorAction;
  saveHunt: () => Promise<void>;
  launchHunt: () => Promise<void>;
  /** Saves the form first, so that the preview shows its edits. */
  openPreview: () => Promise<void>;
  /** Creates the draft first if there is none. */
  openList: (routeName: "TaskList" | "RewardList") => Promise<void>;
  /** Saves first, because teams need the stored hunt to be in team mode. */
  openTeams: () => Promise<void>;
}

/** The Hunt Editor's form and its actions. `hunt` is undefined until the draft is created. */
export function useHuntForm(hunt: Hunt | undefined, format: Hunt["format"]): HuntForm {
  const navigation = useNavigation<RootScreenProps<"HuntEditor">["navigation"]>();
  const { clock } = useAppServices();
  const { haptics } = useDevice();
  const showToast = useToast();
  const action = useEditorAction();
  const createMutation = useCreateHunt();
  const updateMutation = useUpdateHunt();
  const launchMutation = useLaunchHunt();

  const [newHuntValues] = useState(() => getNewHuntValues(clock.getNow(), format));
  const form = useForm({
    resolver: zodResolver(huntFormSchema),
    mode: "onTouched",
    values: hunt ? getHuntValues(hunt) : newHuntValues,
    // A live update changes only the fields that have not been edited here.
    resetOptions: { keepDirtyValues: true },
  });

  async function sendValues(values: HuntFormValues): Promise<Hunt> {
    if (!hunt) return createMutation.mutateAsync({ ...values, format });
    const changes = getChangedFields(values, hunt);
    if (Object.keys(changes).length === 0) return hunt;
    return updateMutation.mutateAsync({ huntId: hunt.id, ...changes });
  }

  /** Validates and saves the form, then calls `onSaved`. */
  function submitForm(onSaved: (savedHunt: Hunt) => unknown): Promise<void> {
    return action.runAction(
      form.handleSubmit(async (values) => {
        const savedHunt = await sendValues(values);
        form.reset(getHuntValues(savedHunt), { keepDirtyValues: false });
        navigation.setParams({ huntId: savedHunt.id });
        await onSaved(savedHunt);
      }),
    );
  }

  function saveHunt(): Promise<void> {
    return submitForm(({ status }) =>
      showToast({ tone: "success", message: status === "draft" ? "Draft saved" : "Changes saved" }),
    );
  }

  async function launchHunt(): Promise<void> {
    if (!hunt?.taskCount)
      return action.setErrorMessage(`Add at least one ${getVocabulary({ format }).task}`);
    await submitForm(async ({ id: huntId, endsAt }) => {
      if (Date.parse(endsAt) <= clock.getNow()) {
        return action.setErrorMessage("The end has passed. Pick a later time.");
      }
      await launchMutation.mutateAsync(huntId);
      haptics.playSuccess();
      navigation.popTo("Dashboard", { huntId });
      navigation.navigate("Invitation", { huntId });
    });
  }

  async function openList(routeName: "TaskList" | "RewardList"): Promise<void> {
    if (!hunt) return submitForm(({ id }) => navigation.navigate(routeName, { huntId: id }));
    action.setErrorMessage(null);
    navigation.navigate(routeName, { huntId: hunt.id });
  }

  function openTeams(): Promise<void> {
    return submitForm(({ id }) => navigation.navigate("Players", { huntId: id, tab: "teams" }));
  }

  function openPreview(): Promise<void> {
    return submitForm(({ id }) => navigation.navigate("Preview", { huntId: id }));
  }

  return { form, action, saveHunt, launchHunt, openPreview, openList, openTeams };
}
