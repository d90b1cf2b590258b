import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListChecks from "lucide-react-native/icons/list-checks";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ChipRow } from "@/components/ui/chip";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { PlayerPicker } from "@/components/widgets/roster/player-picker";
import type { ReviewCriteria } from "@/shared/api/review.queries";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { mergeClasses } from "@/shared/theme/merge-classes";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

import { PickerOverlay, TaskPicker } from "./pickers";

export interface ReviewSelection extends Pick<ReviewCriteria, "filter" | "taskId"> {
  competitor?: { id: string; name: string };
}

const FILTER_OPTIONS = [
  { value: "all", label: "All" },
  { value: "pending", label: "To check" },
  { value: "flagged", label: "Flagged" },
  { value: "rejected", label: "Rejected" },
] as const;

interface ReviewFiltersProps {
  hunt: Hunt;
  selection: ReviewSelection;
  onChange: (selection: ReviewSelection) => void;
}

export function ReviewFilters({ hunt, selection, onChange }: ReviewFiltersProps): ReactElement {
  const words = getVocabulary(hunt);
  const [openPicker, setOpenPicker] = useState<"task" | "competitor" | null>(null);
  const { filter, taskId, competitor } = selection;
  const task = useTasks(hunt.id).data?.find(({ id }) => id === taskId);
  const competitorNoun = hunt.teamMode ? "team" : words.player;

  function updateSelection(changes: ReviewSelection): void {
    setOpenPicker(null);
    onChange({ ...selection, ...changes });
  }

  return (
    <View className="gap-1 px-gutter pb-2">
      <View className="flex-row gap-2">
        <FilterButton
          name={words.task}
          icon={ListChecks}
          value={task?.title}
          onPress={() => setOpenPicker("task")}
        />
        <FilterButton
          name={competitorNoun}
          icon={Users}
          value={competitor?.name}
          onPress={() => setOpenPicker("competitor")}
        />
      </View>
      <ChipRow
        options={FILTER_OPTIONS}
        value={filter ?? "all"}
        onChange={(value) => updateSelection({ filter: value === "all" ? undefined : value })}
      />
      {openPicker === "task" && (
        <PickerOverlay
          title={`Filter by ${words.task}`}
          onClose={() => setOpenPicker(null)}
          onClear={taskId ? () => updateSelection({ taskId: undefined }) : undefined}
        >
          <TaskPicker
            huntId={hunt.id}
            selectedTaskId={taskId}
            onSelect={({ id }) => updateSelection({ taskId: id })}
          />
        </PickerOverlay>
      )}
      {openPicker === "competitor" && (
        <PickerOverlay
          title={hunt.teamMode ? "Pick any member of the team" : `Filter by ${words.player}`}
          onClose={() => setOpenPicker(null)}
          onClear={competitor && (() => updateSelection({ competitor: undefined }))}
        >
          <PlayerPicker
            huntId={hunt.id}
            onSelect={({ competitorId, teamName, displayName }) =>
              updateSelection({ competitor: { id: competitorId, name: teamName ?? displayName } })
            }
          />
        </PickerOverlay>
      )}
    </View>
  );
}

interface FilterButtonProps {
  name: string;
  icon: IconComponent;
  value?: string;
  onPress: () => void;
}

function FilterButton({ name, icon, value, onPress }: FilterButtonProps): ReactElement {
  return (
    <Card
      accessibilityLabel={value ? `Filter by ${name}: ${value}` : `Filter by ${name}`}
      onPress={onPress}
      className={mergeClasses(
        "min-h-11 flex-1 flex-row items-center gap-1.5 rounded-full px-2.5 py-1",
        value && "bg-accent/25",
      )}
    >
      <Icon icon={icon} tone="accent" size={18} />
      <Text
        variant="detailStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        className="flex-1"
      >
        {value ?? `All ${name}s`}
      </Text>
      <Icon icon={ChevronDown} tone="secondary" size={16} />
    </Card>
  );
}
