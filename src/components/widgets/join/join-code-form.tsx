import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import { Button } from "@/components/ui/button";
import { CodeField } from "@/components/ui/code-field";
import { Notice } from "@/components/ui/notice";
import { NetworkError } from "@/shared/api/api-error";
import { getErrorMessage } from "@/shared/api/error-messages";
import { findLinkedJoinCode } from "@/shared/domain/invitation";
import { JOIN_CODE_LENGTH, normalizeJoinCode } from "@/shared/domain/join-code";
import { useIsOffline } from "@/shared/hooks/use-is-offline";

interface JoinCodeFormProps {
  joinCode: string;
  isPending: boolean;
  error: Error | null;
  /** Called as soon as the code is complete, and again for each press of Join. */
  onSubmit: (joinCode: string) => void;
  onChange: (joinCode: string) => void;
  onScan: () => void;
}

export function JoinCodeForm({
  joinCode,
  isPending,
  error,
  onSubmit,
  onChange,
  onScan,
}: JoinCodeFormProps): ReactElement {
  const isOffline = useIsOffline();
  const isComplete = joinCode.length >= JOIN_CODE_LENGTH;

  function submitCode(): void {
    if (isComplete) onSubmit(joinCode);
  }

  const submitChangedCode = useEffectEvent(submitCode);
  useEffect(() => submitChangedCode(), [joinCode]);

  function changeCode(text: string): void {
    const newCode = normalizeJoinCode(text);
    if (newCode !== joinCode) onChange(newCode);
  }

  const isNetworkError = error instanceof NetworkError;
  return (
    <>
      <CodeField
        label="Hunt code"
        length={JOIN_CODE_LENGTH}
        value={joinCode}
        onChangeText={changeCode}
        findCode={findLinkedJoinCode}
        onSubmit={submitCode}
        error={error && !isNetworkError ? getErrorMessage(error) : undefined}
        autoFocus={!isComplete}
      />
      {(isNetworkError || isOffline) && (
        <Notice tone="warning" message="Joining needs a connection. Check yours and try again." />
      )}
      <Button
        label="Scan an invitation"
        icon={ScanLine}
        variant="link"
        size="small"
        className="-my-2"
        onPress={onScan}
      />
      <Button label="Join" isDisabled={!isComplete} isLoading={isPending} onPress={submitCode} />
    </>
  );
}
