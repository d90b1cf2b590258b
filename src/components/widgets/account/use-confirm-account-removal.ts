import { useConfirm } from "@/components/ui/confirm.provider";
import { describeAccountRemoval } from "@/shared/domain/account-removal";
import { useSession } from "@/shared/hooks/use-session";
import { useDevice } from "@/shared/providers/device.provider";
import { countStoredOutboxEntries } from "@/shared/services/account-data";
import { selectAccountUser } from "@/shared/stores/session.store";

type ConfirmRemoval = (labels: { title: string; confirmLabel: string }) => Promise<boolean>;

/** Returns a function that asks before the phone's account leaves it. With none, it resolves true. */
export function useConfirmAccountRemoval(): ConfirmRemoval {
  const confirm = useConfirm();
  const { files } = useDevice();
  const user = useSession(selectAccountUser);

  return async (labels) => {
    if (!user) return true;
    const message = describeAccountRemoval(user, await countStoredOutboxEntries(user.id, files));
    return confirm({ ...labels, message, illustration: "warning", isDestructive: true });
  };
}
