import DoorOpen from "lucide-react-native/icons/door-open";
import ListChecks from "lucide-react-native/icons/list-checks";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { EditorNotice } from "@/components/screens/editor/common/editor-notice";
import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { ListGroup, ListRow, SwitchRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { useReplaceJoinCode, useUpdateJoiningRules } from "@/shared/api/roster.queries";
import type { Hunt, Schemas } from "@/shared/api/types";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useHuntPhase } from "@/shared/hooks/use-now";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { TeamSizeSheet } from "./team-size-sheet";

const TITLE = "Joining";

export function JoiningRulesScreen({ route }: RootScreenProps<"JoiningRules">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title={TITLE}>
      {(hunt) => <JoiningRules hunt={hunt} />}
    </EditorGate>
  );
}

function JoiningRules({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  const runAction = useToastAction();
  const phase = useHuntPhase(hunt);
  const rulesMutation = useUpdateJoiningRules(hunt.id);
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  const rules = rulesMutation.isPending ? { ...hunt, ...rulesMutation.variables } : hunt;
  const hasEnded = phase === "ended" || phase === "archived";
  const isDisabled = hasEnded || rulesMutation.isPending;

  function changeRules(changes: Schemas["JoiningRulesRequest"]): void {
    void runAction(rulesMutation.mutateAsync(changes));
  }

  return (
    <Screen title={TITLE} left={useBackButton()} contentClassName="gap-3">
      <EditorNotice />
      {hasEnded && <Notice message={`This ${words.hunt} has ended, so nobody can join it.`} />}
      {(phase === "upcoming" || phase === "live") && <JoinCodeCard hunt={hunt} />}
      <ListGroup>
        <SwitchRow
          icon={DoorOpen}
          label={`Open to new ${words.players}`}
          description={
            rules.isJoiningClosed
              ? "Only those who joined before can get in."
              : "Anyone with the code can join."
          }
          isOn={!rules.isJoiningClosed}
          isDisabled={isDisabled}
          onChange={(isOpen) => changeRules({ isJoiningClosed: !isOpen })}
        />
      </ListGroup>
      {hunt.teamMode && (
        <>
          <SectionHeader title="Teams" className="mt-3" />
          <ListGroup>
            <ListRow
              icon={Users}
              label="Team size"
              value={hunt.maxTeamSize === null ? "No limit" : `Up to ${hunt.maxTeamSize}`}
              isDisabled={phase === "archived"}
              onPress={() => setIsSizeSheetOpen(true)}
            />
            <SwitchRow
              icon={ListChecks}
              label="Prepared teams only"
              description={`${capitalizeText(words.players)} can’t create their own.`}
              isOn={rules.requiresPreparedTeam}
              isDisabled={isDisabled}
              onChange={(requiresPreparedTeam) => changeRules({ requiresPreparedTeam })}
            />
          </ListGroup>
        </>
      )}
      {isSizeSheetOpen && <TeamSizeSheet hunt={hunt} onClose={() => setIsSizeSheetOpen(false)} />}
    </Screen>
  );
}

function JoinCodeCard({ hunt }: { hunt: Hunt }): ReactElement {
  const confirm = useConfirm();
  const runAction = useToastAction();
  const replaceMutation = useReplaceJoinCode(hunt.id);

  async function replaceCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Replace the code?",
      message:
        "The old code stops working, also in links and on posters. Everyone who has joined stays in.",
      illustration: "key",
      confirmLabel: "Replace",
    });
    if (isConfirmed) await runAction(replaceMutation.mutateAsync(), "Code replaced");
  }

  return (
    <InverseSurface className="gap-1 rounded-card p-5">
      <Text variant="detail" tone="secondary" className="text-center">
        Join code
      </Text>
      <Text selectable variant="title" className="pb-3 text-center tracking-[3px]">
        {hunt.joinCode}
      </Text>
      <Button
        label="Replace the code"
        icon={RefreshCw}
        variant="secondary"
        size="small"
        onPress={replaceCode}
      />
    </InverseSurface>
  );
}
