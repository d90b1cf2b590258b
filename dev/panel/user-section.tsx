import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { TEST_LOGINS, type TestLogin } from "../test-logins";
import { PanelButton, PanelSection } from "./panel-fields";

export function UserSection({
  onSelect,
}: {
  onSelect: (login: TestLogin) => Promise<void>;
}): ReactElement {
  const [status, setStatus] = useState<{ text: string; tone: "success" | "danger" }>();

  async function selectLogin(login: TestLogin): Promise<void> {
    try {
      await onSelect(login);
      setStatus({ text: `Switched to ${login.displayName}`, tone: "success" });
    } catch (error) {
      setStatus({ text: `Sign-in failed. ${String(error)}`, tone: "danger" });
    }
  }

  return (
    <PanelSection title="Switch user">
      <View className="flex-row flex-wrap gap-1">
        {TEST_LOGINS.map((login) => (
          <PanelButton
            key={login.displayName}
            label={login.displayName}
            onPress={() => void selectLogin(login)}
          />
        ))}
      </View>
      {status && (
        <Text role="status" variant="caption" tone={status.tone}>
          {status.text}
        </Text>
      )}
    </PanelSection>
  );
}
