import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { SwitchRow } from "@/components/ui/list";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";

import type { HuntFormValues } from "./hunt-form.schema";

interface TeamModeRowProps {
  control: Control<HuntFormValues>;
  hunt?: Hunt;
}

function getDescription(hunt: Hunt, isOn: boolean): string | undefined {
  if (hunt.participantCount > 0) return `Locked because ${getVocabulary(hunt).players} have joined`;
  return hunt.teamMode && !isOn ? "Saving deletes any teams you’ve prepared" : undefined;
}

export function TeamModeRow({ control, hunt }: TeamModeRowProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "teamMode" });
  const hasPlayers = Boolean(hunt?.participantCount);
  // If someone joins while a change is unsaved, the organizer must be able to switch it back.
  const isLocked = hasPlayers && !fieldState.isDirty;
  return (
    <SwitchRow
      label="Team mode"
      description={hunt && getDescription(hunt, field.value)}
      icon={Users}
      isOn={field.value}
      isDisabled={isLocked || hunt?.status === "archived"}
      onChange={field.onChange}
    />
  );
}
