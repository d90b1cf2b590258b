import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { TitleBlock } from "@/components/ui/title-block";
import { AccountIntro } from "@/components/widgets/account/account-intro";
import { RecoveryCodeCard } from "@/components/widgets/account/recovery-code-card";
import { useCreateRecoveryCode } from "@/shared/api/account.queries";
import { getErrorMessage } from "@/shared/api/error-messages";
import { useProfile } from "@/shared/api/profile.queries";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

const FIRST_CODE_INTRO = {
  title: "Never lose your account",
  message: "Waypost has no passwords. A recovery code is your way back in if you lose this phone.",
};

const EXISTING_CODE_INTRO = {
  title: "You have a recovery code",
  message: "If you’ve lost it, or someone else has seen it, replace it with a new one.",
};

export function RecoveryCodeScreen(): ReactElement {
  useProfile();
  const { hasRecoveryCode } = useCurrentUser();
  const backButton = useBackButton();
  const confirm = useConfirm();
  const { mutate: createCode, data: recoveryCode, error, isPending } = useCreateRecoveryCode();

  async function replaceCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Replace your recovery code?",
      message: "The old code stops working at once. Your phones stay signed in.",
      illustration: "key",
      confirmLabel: "Replace",
      isDestructive: true,
    });
    if (isConfirmed) createCode();
  }

  if (recoveryCode) {
    return (
      <Screen
        title="Recovery code"
        left={backButton}
        footer={<Button label="I’ve saved it" onPress={backButton.onPress} />}
        contentClassName="gap-5"
      >
        <TitleBlock
          title="Save this code now"
          message="Put it in your password manager, or write it down. We can’t show it again."
        />
        <RecoveryCodeCard recoveryCode={recoveryCode} />
        <Notice
          tone="warning"
          message="Anyone with this code can use your account. Keep it to yourself."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Recovery code"
      left={backButton}
      footer={
        <View className="gap-3">
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          {hasRecoveryCode ? (
            <Button
              label="Replace code"
              variant="secondary"
              isLoading={isPending}
              onPress={replaceCode}
            />
          ) : (
            <Button
              label="Create recovery code"
              isLoading={isPending}
              onPress={() => createCode()}
            />
          )}
        </View>
      }
    >
      <AccountIntro
        illustration="key"
        {...(hasRecoveryCode ? EXISTING_CODE_INTRO : FIRST_CODE_INTRO)}
      />
      <ListGroup className="py-1.5">
        <ListRow
          icon={Smartphone}
          label="Works on any phone"
          description="Your hunts and points come along."
        />
        <ListRow
          icon={EyeOff}
          label="Shown only once"
          description="Not even we can look it up later."
        />
        <ListRow
          icon={Lock}
          label="Only for you"
          description="Organizers and teammates never need it."
        />
      </ListGroup>
    </Screen>
  );
}
