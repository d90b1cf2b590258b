import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Glow } from "@/components/ui/glow";
import { Screen } from "@/components/ui/screen";
import { useConfirmAccountRemoval } from "@/components/widgets/account/use-confirm-account-removal";
import type { SignOutReason } from "@/shared/stores/session.store";

const EXPLANATIONS = {
  deviceRevoked: {
    title: "This phone was removed",
    message:
      "It was removed from your account on another phone. Use your recovery code to get back in, or start afresh.",
  },
  accountNotFound: {
    title: "Account not found",
    message:
      "The account on this phone may have been deleted. Restore one with its recovery code, or start afresh.",
  },
};

interface LostAccessProps {
  reason: Exclude<SignOutReason, "expired">;
  onStartNewAccount: () => Promise<void>;
}

/** Replaces Sign-in once the server has refused this phone's credential. */
export function LostAccess({ reason, onStartNewAccount }: LostAccessProps): ReactElement {
  const navigation = useNavigation();
  const confirmRemoval = useConfirmAccountRemoval();

  async function startNewAccount(): Promise<void> {
    const labels = { title: "Start a new account?", confirmLabel: "Start afresh" };
    if (reason === "accountNotFound" || (await confirmRemoval(labels))) await onStartNewAccount();
  }

  return (
    <Screen
      background={<Glow />}
      contentClassName="justify-center"
      footer={
        <View className="gap-2">
          <Button
            label="Restore an account"
            onPress={() => navigation.navigate("RestoreAccount")}
          />
          <Button label="Start a new account" variant="secondary" onPress={startNewAccount} />
        </View>
      }
    >
      <EmptyState illustration="lock" {...EXPLANATIONS[reason]} className="px-0" />
    </Screen>
  );
}
