import Gift from "lucide-react-native/icons/gift";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ContourBackground } from "@/components/ui/contour-background";
import { Illustration } from "@/components/ui/illustration";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { Text } from "@/components/ui/text";
import { getQueryData } from "@/components/widgets/query/query-content";
import {
  type Template,
  useCreateHuntFromTemplate,
  useTemplates,
} from "@/shared/api/templates.queries";
import { formatNumber } from "@/shared/domain/format-number";
import { formatRewardCondition } from "@/shared/domain/reward-status";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { MissingItemScreen } from "../common/editor-gate";
import { EditorNotice } from "../common/editor-notice";
import { TaskPreviewRow } from "../common/task-preview-row";
import { useEditorAction } from "../common/use-editor-action";
import { useOpenDraft } from "../common/use-open-draft";
import { getTemplateAppearance } from "./template-appearances";

export function TemplateScreen({ route }: RootScreenProps<"Template">): ReactElement {
  const templatesQuery = useTemplates();
  const template = getQueryData(templatesQuery)?.find(({ id }) => id === route.params.templateId);
  if (!template) return <MissingItemScreen title="Template" query={templatesQuery} />;
  return <TemplatePreview template={template} />;
}

function TemplatePreview({ template }: { template: Template }): ReactElement {
  const backButton = useBackButton();
  const openDraft = useOpenDraft();
  const { errorMessage, runAction } = useEditorAction();
  const createMutation = useCreateHuntFromTemplate();
  const { illustration, gradient } = getTemplateAppearance(template.id);
  const totalPoints = template.tasks.reduce((sum, { points }) => sum + points, 0);

  async function createDraft(): Promise<void> {
    const hunt = await createMutation.mutateAsync(template.id);
    openDraft(hunt.id);
  }

  return (
    <Screen
      title={template.title}
      subtitle={template.teamMode ? "Played in teams" : "Everyone plays for themselves"}
      left={backButton}
      contentClassName="gap-2"
      footer={
        <>
          <EditorNotice errorMessage={errorMessage} />
          <Button label="Use this template" onPress={() => runAction(createDraft)} />
        </>
      }
    >
      <View className="items-center overflow-hidden rounded-card py-4">
        <ContourBackground seed={template.id} gradient={gradient} />
        <Illustration name={illustration} size={112} />
      </View>
      <StatTiles>
        <StatTile value={template.tasks.length} label="tasks" />
        <StatTile value={formatNumber(totalPoints)} label="points" />
        <StatTile value={template.durationHours} label="hours" />
      </StatTiles>
      <Text tone="secondary" className="px-1 py-2">
        {`${template.summary} Launch it as it is, or change anything first.`}
      </Text>
      <SectionHeader title="Tasks" className="pb-1" />
      {template.tasks.map((task) => (
        <TaskPreviewRow key={task.title} task={task} />
      ))}
      <SectionHeader title="Rewards" className="pb-1 pt-3" />
      <ListGroup className="py-1">
        {template.rewards.map((reward) => (
          <ListRow
            key={reward.name}
            icon={reward.topRank ? Trophy : Gift}
            label={reward.name}
            description={reward.description}
            value={formatRewardCondition({ thresholdPoints: null, topRank: null, ...reward })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
