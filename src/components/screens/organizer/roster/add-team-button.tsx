import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { usePrepareTeam } from "@/shared/api/roster.queries";
import { capitalizeText } from "@/shared/domain/vocabulary";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { NameSheet } from "./name-sheet";

export function AddTeamButton({ huntId }: { huntId: string }): ReactElement {
  const words = useVocabulary();
  const { mutateAsync: prepareTeam } = usePrepareTeam(huntId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Add a team" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NameSheet
          title="Add a team"
          message={`${capitalizeText(words.players)} can pick it when they join. It stays even when it’s empty.`}
          label="Team name"
          limits={REQUEST_LIMITS.prepareTeam.teamName}
          submitLabel="Add"
          onSubmit={(teamName) => prepareTeam({ teamName })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
