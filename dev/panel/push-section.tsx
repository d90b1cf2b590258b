import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { PanelButton, PanelSection } from "./panel-fields";

export function PushSection({ onSend }: { onSend: () => Promise<void> }): ReactElement {
  const [errorText, setErrorText] = useState("");

  function sendNotification(): void {
    setErrorText("");
    onSend().catch((error: unknown) => setErrorText(String(error)));
  }

  return (
    <PanelSection title="Push">
      <View className="flex-row">
        <PanelButton label="Send a sample notification" onPress={sendNotification} />
      </View>
      {errorText ? (
        <Text role="status" variant="caption" tone="danger">
          {errorText}
        </Text>
      ) : null}
    </PanelSection>
  );
}
