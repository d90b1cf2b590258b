import { useNavigation } from "@react-navigation/native";
import Undo from "lucide-react-native/icons/undo-2";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { QrCard } from "@/components/ui/qr-card";
import { Screen } from "@/components/ui/screen";
import { useToast } from "@/components/ui/toast.provider";
import { RecoveryCodeSuggestion } from "@/components/widgets/account/recovery-code-suggestion";
import { PrintRow } from "@/components/widgets/print/print-row";
import { useReturnHuntToDraft } from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatNumber } from "@/shared/domain/format-number";
import { formatTimeWindow } from "@/shared/domain/format-time";
import { buildInvitationUrl, formatInvitation } from "@/shared/domain/invitation";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useHuntPhase, useNow } from "@/shared/hooks/use-now";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useAppServices } from "@/shared/providers/app-services.provider";
import { useDevice } from "@/shared/providers/device.provider";

import { EditorGate } from "../common/editor-gate";
import { useEditorAction } from "../common/use-editor-action";

function formatTitle(hunt: Hunt): string {
  return `Invite ${getVocabulary(hunt).players}`;
}

export function InvitationScreen({ route }: RootScreenProps<"Invitation">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title="Invite">
      {(hunt) => <InvitationContent hunt={hunt} />}
    </EditorGate>
  );
}

function InvitationContent({ hunt }: { hunt: Hunt }): ReactElement {
  const closeButton = useBackButton("close");
  const phase = useHuntPhase(hunt);
  const words = getVocabulary(hunt);
  if (hunt.joinCode && (phase === "upcoming" || phase === "live")) {
    return <Invitation hunt={hunt} joinCode={hunt.joinCode} />;
  }
  return (
    <Screen title={formatTitle(hunt)} left={closeButton}>
      {phase === "draft" ? (
        <EmptyState
          illustration="rocket"
          title="Still a draft"
          message={`Launch the ${words.hunt} to invite ${words.players}.`}
        />
      ) : (
        <EmptyState
          illustration="hourglass"
          title={`This ${words.hunt} has ended`}
          message={`${capitalizeText(words.players)} can no longer join it.`}
        />
      )}
    </Screen>
  );
}

function Invitation({ hunt, joinCode }: { hunt: Hunt; joinCode: string }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation<RootScreenProps<"Invitation">["navigation"]>();
  const closeButton = useBackButton("close");
  const { apiUrl } = useAppServices();
  const { clipboard, sharing } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const now = useNow(MINUTE_MS);
  const { errorMessage, runAction } = useEditorAction();
  const returnMutation = useReturnHuntToDraft(hunt.id);

  async function copyCode(): Promise<void> {
    await clipboard.setText(joinCode);
    showToast({ tone: "success", message: "Code copied" });
  }

  async function returnToDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Return to draft?",
      message: "Nobody can join or play until you launch again. The code stays the same.",
      confirmLabel: "Return to draft",
    });
    if (!isConfirmed) return;
    await returnMutation.mutateAsync();
    navigation.popTo("HuntEditor", { huntId: hunt.id });
  }

  return (
    <Screen
      title={formatTitle(hunt)}
      left={closeButton}
      contentClassName="gap-3"
      footer={
        <>
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          <Button
            label="Share invitation"
            onPress={() =>
              runAction(() => sharing.shareText(formatInvitation(hunt, joinCode, apiUrl)))
            }
          />
        </>
      }
    >
      {hunt.isJoiningClosed && (
        <Notice tone="warning" title="Joining is closed" message="This code admits nobody new.">
          <Button
            label="Change joining"
            size="small"
            variant="secondary"
            onPress={() => navigation.navigate("JoiningRules", { huntId: hunt.id })}
          />
        </Notice>
      )}
      <QrCard
        value={buildInvitationUrl(apiUrl, joinCode)}
        title={hunt.title}
        subtitle={formatTimeWindow(hunt, now)}
        code={joinCode}
        onCopyCode={() => void runAction(copyCode)}
      />
      <ListGroup>
        <PrintRow hunt={hunt} />
        <ListRow
          label={capitalizeText(getVocabulary(hunt).players)}
          icon={Users}
          value={`${formatNumber(hunt.participantCount)} joined`}
          onPress={() => navigation.navigate("Players", { huntId: hunt.id })}
        />
        {!hunt.hasCompletions && (
          <ListRow
            label="Return to draft"
            description={`Possible until the first ${words.task} is completed`}
            icon={Undo}
            hasChevron={false}
            onPress={() => void runAction(returnToDraft)}
          />
        )}
      </ListGroup>
      <RecoveryCodeSuggestion />
    </Screen>
  );
}
