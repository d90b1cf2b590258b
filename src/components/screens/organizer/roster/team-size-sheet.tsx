import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { EditorNotice } from "@/components/screens/editor/common/editor-notice";
import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FormNumberField } from "@/components/widgets/form/form-fields";
import { useSheetDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { createIntegerSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { useUpdateJoiningRules } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";

const SUGGESTED_TEAM_SIZE = 5;
const limits = REQUEST_LIMITS.updateJoiningRules.maxTeamSize;
const schema = z.object({ maxTeamSize: createIntegerSchema(limits) });

/** Open while it is mounted. */
export function TeamSizeSheet({
  hunt,
  onClose,
}: {
  hunt: Hunt;
  onClose: () => void;
}): ReactElement {
  const words = getVocabulary(hunt);
  const { errorMessage, runAction } = useEditorAction();
  const rulesMutation = useUpdateJoiningRules(hunt.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { maxTeamSize: String(hunt.maxTeamSize ?? SUGGESTED_TEAM_SIZE) },
  });
  const requestClose = useSheetDiscardGuard(formState.isDirty);

  function saveSize(changes: { maxTeamSize: number | null }): Promise<void> {
    return runAction(async () => {
      await rulesMutation.mutateAsync(changes);
      onClose();
    });
  }

  return (
    <Sheet
      isOpen
      title="Team size"
      message={`Teams that are already larger keep their ${words.players}.`}
      onClose={() => requestClose(onClose)}
    >
      <FormNumberField
        control={control}
        name="maxTeamSize"
        label={`Most ${words.players} in a team`}
        min={limits.minimum}
        max={limits.maximum}
      />
      <EditorNotice errorMessage={errorMessage} />
      <View className="gap-1">
        <Button label="Save" onPress={() => handleSubmit(saveSize)()} />
        {hunt.maxTeamSize !== null && (
          <Button
            label="Remove the limit"
            variant="plain"
            size="small"
            onPress={() => saveSize({ maxTeamSize: null })}
          />
        )}
      </View>
    </Sheet>
  );
}
