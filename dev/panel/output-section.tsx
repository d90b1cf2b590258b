import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import type { DeviceState, SharedItem } from "../fakes/device-store";
import { PanelButton, PanelSection } from "./panel-fields";

function OutputRow({ text, onOpen }: { text: string; onOpen?: () => void }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text selectable variant="detail" tone="secondary" className="flex-1">
        {text}
      </Text>
      {onOpen && <PanelButton label="Open" onPress={onOpen} />}
    </View>
  );
}

function SharedItemRow({ item }: { item: SharedItem }): ReactElement {
  if (item.kind === "text") return <OutputRow text={`Shared text: ${item.text}`} />;
  const description = item.kind === "image" ? item.caption : item.title;
  return (
    <OutputRow text={`Shared ${item.kind}: ${description}`} onOpen={() => window.open(item.uri)} />
  );
}

interface OutputSectionProps {
  state: DeviceState;
  onNotificationPress: (notificationId: string) => void;
}

/** Lists what the app has passed to the system. */
export function OutputSection({ state, onNotificationPress }: OutputSectionProps): ReactElement {
  return (
    <PanelSection title="Output">
      <OutputRow text={`Clipboard: ${state.clipboardText || "empty"}`} />
      {state.sharedItems.map((item, index) => (
        <SharedItemRow key={index} item={item} />
      ))}
      {state.displayedNotifications.map(({ id, title, body }) => (
        <OutputRow key={id} text={`${title}: ${body}`} onOpen={() => onNotificationPress(id)} />
      ))}
      {state.scheduledNotifications.map(({ id, title, date }) => (
        <OutputRow
          key={id}
          text={`${title}, at ${new Date(date).toLocaleString()}`}
          onOpen={() => onNotificationPress(id)}
        />
      ))}
    </PanelSection>
  );
}
