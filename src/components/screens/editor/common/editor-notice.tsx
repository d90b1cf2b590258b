import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { useIsOffline } from "@/shared/hooks/use-is-offline";

/** For a screen's footer: the last action's error, or else that the app is offline. */
export function EditorNotice({
  errorMessage,
}: {
  errorMessage?: string | null;
}): ReactElement | null {
  const isOffline = useIsOffline();
  if (errorMessage) return <Notice tone="danger" message={errorMessage} />;
  if (!isOffline) return null;
  return (
    <Notice tone="warning" icon={WifiOff} message="You’re offline. Saving needs a connection." />
  );
}
