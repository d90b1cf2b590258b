import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { Icon, type IconComponent } from "./icon";
import { ListGroup, ListRow } from "./list";
import { Sheet, type SheetProps } from "./sheet";

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
  actions: readonly SheetAction[];
}

/** A short list of choices. It closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup className="bg-surfaceRaised py-1">
        {actions.map(({ onPress, isSelected, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            hasChevron={false}
            right={isSelected && <Icon icon={Check} tone="accent" />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
