import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * FlashList 2.0 throws if a layout event names an index that the data no longer has. This cell
 * passes a late event to its current handler, and drops it after unmounting.
 */
export function ListCell({ index: _index, onLayout, ...props }: ListCellProps): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
