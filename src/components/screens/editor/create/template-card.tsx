import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ContourBackground } from "@/components/ui/contour-background";
import { Icon } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import type { Template } from "@/shared/api/templates.queries";
import { formatCount } from "@/shared/domain/format-number";

import { getTemplateAppearance } from "./template-appearances";

interface TemplateCardProps {
  template: Template;
  onPress: () => void;
}

export function TemplateCard({ template, onPress }: TemplateCardProps): ReactElement {
  const { illustration, gradient } = getTemplateAppearance(template.id);
  const taskCount = formatCount(template.tasks.length, "task");
  const duration = formatCount(template.durationHours, "hour");
  return (
    <Pressable
      role="button"
      aria-label={template.title}
      accessibilityHint={`${template.summary} ${taskCount}, ${duration}`}
      onPress={onPress}
      className="gap-1 overflow-hidden rounded-card p-2 active:opacity-80"
    >
      <ContourBackground seed={template.id} gradient={gradient} />
      <View className="flex-row items-start justify-between pr-3">
        <View className="shrink items-start gap-1.5 p-1.5">
          <Chip label={taskCount} icon={ListChecks} isFrosted />
          <Chip label={duration} icon={Clock} isFrosted />
        </View>
        <Illustration name={illustration} size={88} />
      </View>
      <View className="flex-row items-center gap-2 rounded-[24px] bg-background/85 py-3 pl-4 pr-2.5">
        <View className="flex-1 gap-0.5">
          <Text variant="label" className="text-[15px]">
            {template.title}
          </Text>
          <Text variant="detail" tone="secondary">
            {template.summary}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="secondary" size={20} />
      </View>
    </Pressable>
  );
}
