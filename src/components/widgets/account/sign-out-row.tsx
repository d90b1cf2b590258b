import LogOut from "lucide-react-native/icons/log-out";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { ListRow } from "@/components/ui/list";
import { useToast } from "@/components/ui/toast.provider";
import { useSignOut } from "@/shared/api/account.queries";
import { getErrorMessage } from "@/shared/api/error-messages";

import { useConfirmAccountRemoval } from "./use-confirm-account-removal";

export function SignOutRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOutMutation = useSignOut();
  const confirmRemoval = useConfirmAccountRemoval();
  const showToast = useToast();

  function signOut(options: { removeAccount: boolean }): void {
    signOutMutation.mutate(options, {
      onError: (error) =>
        showToast({
          tone: "danger",
          title: "You’re still signed in",
          message: getErrorMessage(error),
        }),
    });
  }

  async function removeAccount(): Promise<void> {
    const labels = { title: "Remove this account from the phone?", confirmLabel: "Remove account" };
    if (await confirmRemoval(labels)) signOut({ removeAccount: true });
  }

  return (
    <>
      <ListRow
        label={signOutMutation.isPending ? "Signing out…" : "Sign out"}
        icon={LogOut}
        hasChevron={false}
        isDisabled={signOutMutation.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign out"
        message="Should this phone remember your account?"
        actions={[
          {
            label: "Remember my account",
            description: "One tap signs you back in.",
            icon: UserCheck,
            onPress: () => signOut({ removeAccount: false }),
          },
          {
            label: "Remove from this phone",
            description: "For a phone that you share or give away.",
            icon: UserMinus,
            isDestructive: true,
            onPress: removeAccount,
          },
        ]}
      />
    </>
  );
}
