import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { usePrepareTeam } from "@/shared/api/roster.queries";

import { NameSheet } from "./name-sheet";

export function AddTeamButton({ huntId }: { huntId: string }): ReactElement {
  const { mutateAsync: prepareTeam } = usePrepareTeam(huntId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Add a team" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NameSheet
          title="Add a team"
          message="Players can pick it when they join. It stays even when it’s empty."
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
