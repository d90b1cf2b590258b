import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { HuntPreviewCard } from "@/components/widgets/join/hunt-preview-card";
import { JoinCodeForm } from "@/components/widgets/join/join-code-form";
import { JoinDetailsForm, useJoinDetailsForm } from "@/components/widgets/join/join-details-form";
import { useEnterHunt } from "@/components/widgets/join/use-enter-hunt";
import { usePreviewHunt } from "@/shared/api/join.queries";
import { normalizeJoinCode } from "@/shared/domain/join-code";
import { getVocabulary } from "@/shared/domain/vocabulary";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useAppServices } from "@/shared/providers/app-services.provider";

export function JoinHuntScreen({ route }: RootScreenProps<"JoinHunt">): ReactElement {
  const linkedCode = route.params?.code ?? "";
  // The key restarts the flow when another link opens over it.
  return <JoinHuntSheet key={linkedCode} linkedCode={linkedCode} />;
}

function JoinHuntSheet({ linkedCode }: { linkedCode: string }): ReactElement {
  const navigation = useNavigation<RootScreenProps<"JoinHunt">["navigation"]>();
  const { clock } = useAppServices();
  const [typedCode, setTypedCode] = useState(normalizeJoinCode(linkedCode));
  const detailsForm = useJoinDetailsForm();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const enterHunt = useEnterHunt();
  const preview = usePreviewHunt();
  const reentry = useMutation({ mutationFn: enterHunt });
  const sheetProps = { isOpen: true, onClose: () => navigation.goBack() };

  function lookUpCode(joinCode: string): void {
    preview.mutate(joinCode, {
      onSuccess(hunt) {
        if (hunt.hasJoined) {
          reentry.mutate({ joinCode });
        } else if (clock.getNow() >= Date.parse(hunt.endsAt)) {
          // The server previews an ended hunt only for its members, so this user organizes it.
          navigation.replace("Dashboard", { huntId: hunt.id });
        }
      },
    });
  }

  function changeCode(joinCode: string): void {
    setTypedCode(joinCode);
    preview.reset();
    reentry.reset();
  }

  function openScanner(): void {
    changeCode("");
    // Without its linked code, the sheet also restarts when the same code is scanned.
    navigation.setParams({ code: undefined });
    navigation.navigate("ScanInvitation");
  }

  if (!preview.isSuccess || preview.data.hasJoined) {
    return (
      <Sheet {...sheetProps} title="Join Hunt" message="Enter the code from your organizer">
        <JoinCodeForm
          joinCode={typedCode}
          isPending={preview.isPending || reentry.isPending}
          error={preview.error ?? reentry.error}
          onSubmit={lookUpCode}
          onChange={changeCode}
          onScan={openScanner}
        />
        <Button
          label="I have a co-organizer code"
          variant="plain"
          size="small"
          className="-mt-3"
          onPress={() => navigation.navigate("JoinAsOrganizer")}
        />
      </Sheet>
    );
  }

  const { data: hunt, variables: joinCode } = preview;
  return (
    <Sheet {...sheetProps} title={hunt.title}>
      {/* With the card, the name field would not fit above the keyboard. */}
      {!isKeyboardVisible && <HuntPreviewCard hunt={hunt} joinCode={joinCode} />}
      <JoinDetailsForm
        form={detailsForm}
        words={getVocabulary(hunt)}
        submitLabel={hunt.teamMode ? "Choose a team" : getVocabulary(hunt).joinLabel}
        onSubmit={() =>
          hunt.teamMode ? navigation.navigate("JoinTeam", { joinCode }) : enterHunt({ joinCode })
        }
        onChangeCode={() => changeCode("")}
      />
    </Sheet>
  );
}
