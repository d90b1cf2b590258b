import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Hunt } from "@/shared/api/types";
import { canRevealText, type TaskWithState } from "@/shared/domain/task-state";

/** The text that completing a task reveals. Renders nothing until then. */
export function RevealCard({
  hunt,
  task,
  state,
}: TaskWithState & { hunt: Hunt }): ReactElement | null {
  if (!task.revealText || !canRevealText(hunt.format, state)) return null;
  return (
    <View className="gap-2 rounded-row bg-accent/15 p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={Sparkles} tone="accent" size={18} />
        <Text variant="label">Revealed</Text>
      </View>
      <Text className="leading-[25px]">{task.revealText}</Text>
    </View>
  );
}
