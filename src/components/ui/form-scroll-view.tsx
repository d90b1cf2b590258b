import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, type ScrollViewProps, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

/** Leaves room for the error under the focused field. */
const FIELD_BOTTOM_MARGIN = 40;

/**
 * A scroll view for use in a `KeyboardFrame`. The frame shrinks it when the keyboard opens, and
 * iOS does not then scroll the focused field back into view.
 */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const hasFocus = useRef(false);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!hasFocus.current || !contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => {
          const minOffset = y + height + FIELD_BOTTOM_MARGIN - viewport.current.height;
          if (minOffset > viewport.current.offset)
            scrollViewRef.current?.scrollTo({ y: minOffset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      {...props}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="grow"
        onFocus={() => (hasFocus.current = true)}
        onBlur={() => (hasFocus.current = false)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
