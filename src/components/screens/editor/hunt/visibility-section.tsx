import Images from "lucide-react-native/icons/images";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { ListGroup, SwitchRow } from "@/components/ui/list";
import { capitalizeText, type Vocabulary } from "@/shared/domain/vocabulary";

import type { HuntFormValues } from "./hunt-form.schema";

interface VisibilitySectionProps {
  control: Control<HuntFormValues>;
  words: Vocabulary;
  isDisabled: boolean;
}

/** What players see of each other. Organizers always see both. */
export function VisibilitySection({
  control,
  words,
  isDisabled,
}: VisibilitySectionProps): ReactElement {
  const leaderboard = useController({ control, name: "hasLeaderboard" }).field;
  const photoStream = useController({ control, name: "hasPhotoStream" }).field;
  const players = capitalizeText(words.players);
  return (
    <ListGroup className="mt-1">
      <SwitchRow
        label="Leaderboard"
        description={
          leaderboard.value ? `${players} see each other’s ranks` : "Only organizers see ranks"
        }
        icon={Trophy}
        isOn={leaderboard.value}
        isDisabled={isDisabled}
        onChange={leaderboard.onChange}
      />
      <SwitchRow
        label="Photo stream"
        description={
          photoStream.value
            ? `${players} see each other’s photos`
            : "Only organizers see everyone’s photos"
        }
        icon={Images}
        isOn={photoStream.value}
        isDisabled={isDisabled}
        onChange={photoStream.onChange}
      />
    </ListGroup>
  );
}
