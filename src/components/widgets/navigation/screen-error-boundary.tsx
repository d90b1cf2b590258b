import { CommonActions, useNavigation } from "@react-navigation/native";
import { Component, type ReactElement, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

function ScreenError(): ReactElement {
  const navigation = useNavigation();

  function resetNavigation(): void {
    navigation.dispatch(({ routeNames: [name = "Main"] }) =>
      CommonActions.reset({ routes: [{ name }] }),
    );
  }

  return (
    <Screen footer={<Button label="Back to start" onPress={resetNavigation} />}>
      <EmptyState
        illustration="compass"
        title="We lost the trail"
        message="This screen ran into a problem. Your points and waiting uploads are safe."
      />
    </Screen>
  );
}

/** Replaces a root stack screen that throws while rendering. The outbox keeps running. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? <ScreenError /> : this.props.children;
  }
}
