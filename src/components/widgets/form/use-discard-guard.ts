import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirm } from "@/components/ui/confirm.provider";

interface DiscardGuard {
  /** Runs `navigate` (by default, going back) without asking: for after a save or a deletion. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Returns a function that asks whether unsaved changes may be discarded. */
function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: "Discard changes?",
      message: "What you entered hasn’t been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}

/** Asks before the screen closes with unsaved changes, by button, gesture or Android's back. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) return navigation.dispatch(action);
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  function leaveScreen(navigate = (): void => navigation.goBack()): void {
    isLeavingRef.current = true;
    navigate();
  }

  return { leaveScreen };
}

/**
 * Guards the unsaved changes of a sheet, which a link or a notification would close with its screen.
 * Returns a function that runs `closeSheet`, after a confirmation if there are any.
 */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): (closeSheet: () => void) => void {
  const confirmDiscard = useConfirmDiscard();
  useDiscardGuard(hasUnsavedChanges);
  return (closeSheet) => {
    if (!hasUnsavedChanges) return closeSheet();
    void confirmDiscard().then((isConfirmed) => isConfirmed && closeSheet());
  };
}
