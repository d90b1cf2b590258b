import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
  isOffline?: boolean;
  className?: string;
}

export function ErrorState({
  isOffline = false,
  title = isOffline ? "No connection" : "That didn’t load",
  message,
  onRetry,
  className,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={isOffline ? "satellite" : "warning"}
      title={title}
      message={message}
      className={className}
    >
      <Button label="Try again" icon={RotateCw} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
