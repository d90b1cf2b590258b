import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { Toast, type ToastOptions } from "./toast";

const TOAST_DURATION_MS = 4500;

type ShowToast = (options: ToastOptions) => void;

interface ToastOutlets {
  toastElement: ReactElement | null;
  topOutletId: string | undefined;
  /** Returns a function that removes the outlet. */
  addOutlet: (outletId: string) => () => void;
}

const ToastContext = createContext<ShowToast | null>(null);
const OutletsContext = createContext<ToastOutlets | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const addOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join(". "),
    );
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastElement = toast && (
    <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />
  );
  const topOutletId = outletIds.at(-1);
  return (
    <ToastContext value={setToast}>
      <OutletsContext value={{ toastElement, topOutletId, addOutlet }}>{children}</OutletsContext>
      {toastElement && !topOutletId && (
        <ToastLayer key={toastElement.key}>{toastElement}</ToastLayer>
      )}
    </ToastContext>
  );
}

/** An overlay covers the app's root view, so the latest one shows the toast through its outlet. */
export function ToastOutlet(): ReactNode {
  const outletId = useId();
  const { toastElement, topOutletId, addOutlet } = useContext(OutletsContext) ?? {};
  useLayoutEffect(() => addOutlet?.(outletId), [addOutlet, outletId]);
  return topOutletId === outletId && toastElement;
}

/** Returns a function that shows a banner at the top of the screen, replacing the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

/** iOS draws modal screens above the app's root view. */
function ToastLayer({ children }: { children: ReactElement }): ReactElement {
  if (Platform.OS !== "ios") return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
