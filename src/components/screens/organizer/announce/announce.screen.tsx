import { zodResolver } from "@hookform/resolvers/zod";
import Send from "lucide-react-native/icons/send";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { z } from "zod";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useToast } from "@/components/ui/toast.provider";
import { AnnouncementList } from "@/components/widgets/announcement/announcement-list";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { useCreateAnnouncement } from "@/shared/api/announcements.queries";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { createRequiredTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Hunt } from "@/shared/api/types";
import type { Team } from "@/shared/domain/team";
import { capitalizeText, getVocabulary, type Vocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { AudienceField } from "./audience-field";

const TITLE = "Announce";
const TEXT_LIMITS = REQUEST_LIMITS.createAnnouncement.text;
const announcementSchema = z.object({
  text: createRequiredTextSchema(TEXT_LIMITS, "Write a message"),
});

function getUnavailableReason({ status }: Hunt, words: Vocabulary): string | undefined {
  if (status === "draft") return `Launch the ${words.hunt} to send announcements`;
  return status === "archived" ? getErrorCodeMessage("hunt_archived", words) : undefined;
}

export function AnnounceScreen({ route }: RootScreenProps<"Announce">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title={TITLE}>
      {(hunt) => <Announce hunt={hunt} />}
    </EditorGate>
  );
}

function Announce({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  const showToast = useToast();
  const action = useEditorAction();
  const createMutation = useCreateAnnouncement(hunt.id);
  const [team, setTeam] = useState<Team | null>(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: { text: "" },
  });
  useDiscardGuard(formState.isDirty);

  async function sendAnnouncement(text: string): Promise<void> {
    await createMutation.mutateAsync({ text, teamId: team?.id });
    reset();
    Keyboard.dismiss();
    showToast({ tone: "success", message: `Sent to ${team?.name ?? "everyone"}` });
  }

  function submitForm(): Promise<void> {
    return handleSubmit(({ text }) => action.runAction(() => sendAnnouncement(text)))();
  }

  return (
    <Screen
      title={TITLE}
      left={useBackButton()}
      layout="fill"
      footer={
        <>
          {action.errorMessage && <Notice tone="danger" message={action.errorMessage} />}
          <Button
            label="Send"
            icon={Send}
            isDisabled={hunt.status !== "launched"}
            disabledReason={getUnavailableReason(hunt, words)}
            onPress={submitForm}
          />
        </>
      }
    >
      <AnnouncementList
        huntId={hunt.id}
        header={
          <View className="gap-4 pb-3">
            {hunt.teamMode && <AudienceField huntId={hunt.id} team={team} onChange={setTeam} />}
            <FormTextField
              control={control}
              name="text"
              label="Message"
              placeholder="Prizes are at the fountain at 17:15"
              multiline
              characterLimit={TEXT_LIMITS.maxLength}
            />
            <SectionHeader title="Sent" />
          </View>
        }
        emptyState={
          <EmptyState
            illustration="megaphone"
            title="Nothing sent yet"
            message={`${capitalizeText(words.players)} see an announcement at once, and it stays in their inbox.`}
            className="px-0"
          />
        }
      />
    </Screen>
  );
}
