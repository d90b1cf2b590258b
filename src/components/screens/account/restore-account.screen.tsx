import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast.provider";
import { AccountIntro } from "@/components/widgets/account/account-intro";
import { useConfirmAccountRemoval } from "@/components/widgets/account/use-confirm-account-removal";
import { hasErrorCode } from "@/shared/api/api-error";
import { getErrorMessage } from "@/shared/api/error-messages";
import { getRecoveryCodeLengthError } from "@/shared/domain/recovery-code";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useSession } from "@/shared/hooks/use-session";
import { useDevice } from "@/shared/providers/device.provider";
import { selectAccountUser } from "@/shared/stores/session.store";

/** Opens from Sign-in and from Settings, so it uses none of a session's services. */
export function RestoreAccountScreen(): ReactElement {
  const { clipboard } = useDevice();
  const backButton = useBackButton();
  const showToast = useToast();
  const confirmRemoval = useConfirmAccountRemoval();
  const restoreAccount = useSession((state) => state.restoreAccount);
  const accountUser = useSession(selectAccountUser);
  const isSignedIn = useSession((state) => state.session !== null);
  const hasLostAccess = useSession(
    ({ signOutReason }) => signOutReason !== null && signOutReason !== "expired",
  );
  const replacedUser = hasLostAccess ? null : accountUser;
  const [recoveryCode, setRecoveryCode] = useState("");
  const [fieldError, setFieldError] = useState<string>();
  const [requestError, setRequestError] = useState<string>();

  function changeCode(text: string): void {
    setRecoveryCode(text);
    setFieldError(undefined);
  }

  async function pasteCode(): Promise<void> {
    changeCode((await clipboard.getText()).trim());
  }

  async function submitCode(): Promise<void> {
    setRequestError(undefined);
    const lengthError = getRecoveryCodeLengthError(recoveryCode);
    if (lengthError) return setFieldError(lengthError);
    const labels = { title: "Replace this phone’s account?", confirmLabel: "Replace account" };
    if (replacedUser && !(await confirmRemoval(labels))) return;

    try {
      const user = await restoreAccount(recoveryCode);
      showToast({ tone: "success", message: `Welcome back, ${user.displayName}` });
      // A change of user resets the navigation by itself.
      if (isSignedIn && user.id === accountUser?.id) backButton.onPress();
    } catch (error) {
      const setError = hasErrorCode(error, "unknown_recovery_code")
        ? setFieldError
        : setRequestError;
      setError(getErrorMessage(error));
    }
  }

  return (
    <Screen
      title="Restore an account"
      left={backButton}
      footer={
        <View className="gap-3">
          {requestError && <Notice tone="danger" message={requestError} />}
          <Button label="Restore" onPress={submitCode} />
        </View>
      }
    >
      <AccountIntro
        illustration="key"
        title="Welcome back"
        message="Enter your recovery code to bring your hunts, points and photos to this phone."
      />
      <TextField
        label="Recovery code"
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
        value={recoveryCode}
        onChangeText={changeCode}
        error={fieldError}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        inputClassName="pr-0 text-[14px]"
        right={
          <IconButton
            icon={ClipboardPaste}
            label="Paste"
            variant="plain"
            tone="accent"
            onPress={() => void pasteCode()}
          />
        }
      />
      {replacedUser && (
        <Notice
          tone="warning"
          message={`The restored account replaces ${replacedUser.displayName} on this phone.`}
        />
      )}
    </Screen>
  );
}
