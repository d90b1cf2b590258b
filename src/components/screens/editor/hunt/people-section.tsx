import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import UserCog from "lucide-react-native/icons/user-cog";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { ListGroup, ListRow } from "@/components/ui/list";
import type { Hunt } from "@/shared/api/types";

import type { HuntFormValues } from "./hunt-form.schema";

interface PeopleSectionProps {
  control: Control<HuntFormValues>;
  hunt?: Hunt;
  isDisabled: boolean;
  onOpenTeams: () => void;
}

/** A draft's teams and organizers. A launched hunt has them on its dashboard. */
export function PeopleSection({
  control,
  hunt,
  isDisabled,
  onOpenTeams,
}: PeopleSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const teamMode = useWatch({ control, name: "teamMode" });
  if (!hunt && !teamMode) return null;
  return (
    <ListGroup className="mt-1">
      {teamMode && (
        <ListRow label="Prepare teams" icon={Flag} isDisabled={isDisabled} onPress={onOpenTeams} />
      )}
      {hunt && (
        <ListRow
          label="Organizers"
          icon={UserCog}
          onPress={() => navigation.navigate("Organizers", { huntId: hunt.id })}
        />
      )}
    </ListGroup>
  );
}
