import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";

interface BottomSheetModalProps {
  ref?: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** Renders `children` only between `present` and `dismiss`; the library's mock always renders them. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      if (!isPresented) return;
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}
