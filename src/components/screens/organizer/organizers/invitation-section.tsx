import KeyRound from "lucide-react-native/icons/key-round";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { SecretCodeCard } from "@/components/widgets/account/secret-code-card";
import { QueryContent } from "@/components/widgets/query/query-content";
import {
  type OrganizerInvitation,
  useCreateInvitation,
  useOrganizerInvitations,
  useRevokeInvitation,
} from "@/shared/api/organizers.queries";
import type { Hunt } from "@/shared/api/types";
import { formatDateTime } from "@/shared/domain/format-time";
import { splitRecoveryCodeLines } from "@/shared/domain/recovery-code";
import { useToastAction } from "@/components/widgets/query/use-toast-action";

function formatInvitation(huntTitle: string, code: string): string {
  return [
    `Help me organize “${huntTitle}” on Waypost.`,
    `Open waypost://co-organize/${code} or choose Join Hunt, then “I have a co-organizer code”, and enter ${code}`,
  ].join("\n");
}

/** For the owner: a new code, and the codes that nobody has used yet. */
export function InvitationSection({ hunt }: { hunt: Hunt }): ReactElement {
  const runAction = useToastAction();
  const query = useOrganizerInvitations(hunt.id);
  const createMutation = useCreateInvitation(hunt.id);
  const revokeMutation = useRevokeInvitation(hunt.id);
  const newInvitation = createMutation.data;
  // The code leaves the screen as soon as it is used or revoked.
  const isNewCodeOpen = query.data?.some(({ id }) => id === newInvitation?.id);

  function renderInvitation({ id, expiresAt }: OrganizerInvitation): ReactElement {
    return (
      <ListRow
        key={id}
        icon={KeyRound}
        label={id === newInvitation?.id ? "This code" : "Unused code"}
        description={`Until ${formatDateTime(expiresAt)}`}
        right={
          <Button
            label="Revoke"
            variant="secondary"
            size="small"
            onPress={() => runAction(revokeMutation.mutateAsync(id), "Code revoked")}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="Invite someone" className="mt-3" />
      <Text variant="detail" tone="secondary" className="px-1">
        {isNewCodeOpen
          ? "Send this code now, as it’s shown only once. They enter it under Join Hunt."
          : "Each code makes one person a co-organizer. They’ll see every answer."}
      </Text>
      {newInvitation && isNewCodeOpen && (
        <SecretCodeCard
          label="Co-organizer code"
          lines={splitRecoveryCodeLines(newInvitation.code)}
          formatMessage={(code) => formatInvitation(hunt.title, code)}
        />
      )}
      <QueryContent query={query} skeleton={<SkeletonList rowCount={1} />}>
        {(invitations) =>
          invitations.length > 0 && <ListGroup>{invitations.map(renderInvitation)}</ListGroup>
        }
      </QueryContent>
      <Button
        label={isNewCodeOpen ? "Create another code" : "Create a code"}
        icon={UserPlus}
        variant={isNewCodeOpen ? "secondary" : "primary"}
        onPress={() => runAction(createMutation.mutateAsync())}
      />
    </>
  );
}
