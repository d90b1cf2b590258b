import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

/** The centred heading and message of a dialog, sheet or empty state. */
export function TitleBlock({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View className="gap-2 self-stretch">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
