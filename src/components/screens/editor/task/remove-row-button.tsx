import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";

interface RemoveRowButtonProps {
  label: string;
  onPress: () => void;
}

/** The `right` prop of a text field that is one row of a list. */
export function RemoveRowButton(props: RemoveRowButtonProps): ReactElement {
  return (
    <IconButton
      {...props}
      icon={X}
      variant="plain"
      size="small"
      tone="secondary"
      className="mr-1.5"
    />
  );
}
