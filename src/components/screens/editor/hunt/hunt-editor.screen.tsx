import Eye from "lucide-react-native/icons/eye";
import Gift from "lucide-react-native/icons/gift";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { HuntStatusPill } from "@/components/widgets/hunt/hunt-status-pill";
import { useImageField } from "@/components/widgets/media/use-image-field";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { VocabularyProvider } from "@/shared/providers/vocabulary.provider";

import { EditorGate } from "../common/editor-gate";
import { BrandingSection } from "./branding-section";
import { DetailsSection } from "./details-section";
import { HuntEditorFooter } from "./hunt-editor-footer";
import { HuntMenu } from "./hunt-menu";
import { PeopleSection } from "./people-section";
import { ScheduleSection } from "./schedule-section";
import { TeamModeRow } from "./team-mode-row";
import { useHuntForm } from "./use-hunt-form";
import { VisibilitySection } from "./visibility-section";

export function HuntEditorScreen({ route }: RootScreenProps<"HuntEditor">): ReactElement {
  const huntId = route.params?.huntId;
  if (!huntId) {
    const format = route.params?.format === "tour" ? "tour" : "hunt";
    return (
      <VocabularyProvider value={getVocabulary({ format })}>
        <HuntEditor format={format} />
      </VocabularyProvider>
    );
  }
  return (
    <EditorGate key={huntId} huntId={huntId} title="Edit">
      {(hunt) => <HuntEditor hunt={hunt} format={hunt.format} />}
    </EditorGate>
  );
}

function formatTaskSummary(hunt?: Hunt): string {
  if (!hunt?.taskCount) return "None yet";
  return `${hunt.taskCount} · ${formatCount(hunt.totalPoints, "point")}`;
}

function HuntEditor({ hunt, format }: { hunt?: Hunt; format: Hunt["format"] }): ReactElement {
  const words = getVocabulary({ format });
  const backButton = useBackButton();
  const { form, action, saveHunt, launchHunt, openPreview, openList, openTeams } = useHuntForm(
    hunt,
    format,
  );
  const { control } = form;
  const logo = useImageField({ form, name: "logoKey", label: "logo", format: "logo" });
  const background = useImageField({
    form,
    name: "backgroundKey",
    label: "background",
    format: "photo",
  });
  const { isDirty } = form.formState;
  const isUploading = logo.progress !== null || background.progress !== null;
  const hasChanges = isDirty || isUploading;
  const { leaveScreen } = useDiscardGuard(hasChanges);

  const isLaunched = hunt !== undefined && hunt.status !== "draft";
  const isArchived = hunt?.status === "archived";
  const hasFooter = !isLaunched || hasChanges || action.errorMessage !== null;
  // Creating the draft during an upload would leave the image out of it.
  const areListsDisabled = !hunt && (isUploading || action.isRunning);

  return (
    <Screen
      title={`${hunt ? "Edit" : "New"} ${words.hunt}`}
      subtitle={isLaunched && <HuntStatusPill hunt={hunt} variant="plain" />}
      left={backButton}
      right={
        hunt && (
          <HuntMenu hunt={hunt} action={action} hasChanges={hasChanges} leaveScreen={leaveScreen} />
        )
      }
      contentClassName="gap-3"
      footer={
        hasFooter && (
          <HuntEditorFooter
            hunt={hunt}
            errorMessage={action.errorMessage}
            hasChanges={hasChanges}
            isUploading={isUploading}
            onSave={saveHunt}
            onLaunch={launchHunt}
          />
        )
      }
    >
      {isArchived && <Notice message={getErrorCodeMessage("hunt_archived", words)} />}
      <BrandingSection
        huntId={hunt?.id}
        logo={logo}
        background={background}
        isDisabled={isArchived}
      />
      <DetailsSection control={control} words={words} isDisabled={isArchived} />
      <ScheduleSection form={form} isDisabled={isArchived} />
      <ListGroup className="mt-1">
        <TeamModeRow control={control} hunt={hunt} />
        <ListRow
          label={capitalizeText(words.tasks)}
          icon={ListChecks}
          value={formatTaskSummary(hunt)}
          isDisabled={areListsDisabled}
          onPress={() => void openList("TaskList")}
        />
        <ListRow
          label="Rewards"
          icon={Gift}
          value={hunt?.rewardCount ? String(hunt.rewardCount) : "None yet"}
          isDisabled={areListsDisabled}
          onPress={() => void openList("RewardList")}
        />
        {hunt && hunt.taskCount > 0 && (
          <ListRow
            label={`Preview as a ${words.player}`}
            description={hasChanges ? "Saves your changes first" : undefined}
            icon={Eye}
            isDisabled={isUploading || action.isRunning}
            onPress={() => void openPreview()}
          />
        )}
      </ListGroup>
      {!isLaunched && (
        <PeopleSection
          control={control}
          hunt={hunt}
          isDisabled={isUploading || action.isRunning}
          onOpenTeams={() => void openTeams()}
        />
      )}
      <VisibilitySection control={control} words={words} isDisabled={isArchived} />
    </Screen>
  );
}
