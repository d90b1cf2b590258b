import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import type { IllustrationName } from "@/components/ui/illustrations";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { QueryContent } from "@/components/widgets/query/query-content";
import { useTemplates } from "@/shared/api/templates.queries";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { TemplateCard } from "./template-card";

export function CreateHuntScreen({ navigation }: RootScreenProps<"CreateHunt">): ReactElement {
  const templatesQuery = useTemplates();
  return (
    <Screen
      title="Create"
      left={useBackButton()}
      onRefresh={templatesQuery.refetch}
      contentClassName="gap-3"
    >
      <SectionHeader title="Start from scratch" />
      <View className="flex-row gap-2">
        <FormatCard
          illustration="compass"
          title="Blank hunt"
          description="A race for points, in any order"
          onPress={() => navigation.replace("HuntEditor", { format: "hunt" })}
        />
        <FormatCard
          illustration="map"
          title="Guided tour"
          description="Stop by stop, with no rush"
          onPress={() => navigation.replace("HuntEditor", { format: "tour" })}
        />
      </View>
      <SectionHeader title="Ready to play anywhere" className="mt-3" />
      <QueryContent
        query={templatesQuery}
        skeleton={<SkeletonList rowCount={3} rowClassName="h-[194px] rounded-card" />}
      >
        {(templates) =>
          templates.map((template) => (
            <TemplateCard
              key={template.id}
              template={template}
              onPress={() => navigation.navigate("Template", { templateId: template.id })}
            />
          ))
        }
      </QueryContent>
    </Screen>
  );
}

interface FormatCardProps {
  illustration: IllustrationName;
  title: string;
  description: string;
  onPress: () => void;
}

function FormatCard({ illustration, title, description, onPress }: FormatCardProps): ReactElement {
  return (
    <Card accessibilityLabel={title} onPress={onPress} className="flex-1 gap-3 rounded-card">
      <Illustration name={illustration} size={52} />
      <View className="gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="detail" tone="secondary">
          {description}
        </Text>
      </View>
    </Card>
  );
}
