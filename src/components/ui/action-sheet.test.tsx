import { fireEvent, render, screen } from "@testing-library/react-native";

import { ActionSheet } from "./action-sheet";
import { UiProviders } from "./ui-providers";

function renderActionSheet(isOpen: boolean): string[] {
  const events: string[] = [];
  render(
    <ActionSheet
      isOpen={isOpen}
      title="Options"
      onClose={() => events.push("close")}
      actions={[{ label: "Archive", onPress: () => events.push("archive") }]}
    />,
    { wrapper: UiProviders },
  );
  return events;
}

describe("ActionSheet", () => {
  it("renders no action while closed", () => {
    renderActionSheet(false);
    expect(screen.queryByRole("button", { name: "Archive" })).toBeNull();
  });

  it("closes before it runs the chosen action", () => {
    const events = renderActionSheet(true);
    fireEvent.press(screen.getByRole("button", { name: "Archive" }));
    expect(events).toEqual(["close", "archive"]);
  });

  it("closes on the screen reader's escape gesture", () => {
    const events = renderActionSheet(true);
    fireEvent(screen.getByRole("heading", { name: "Options" }), "accessibilityEscape");
    expect(events).toEqual(["close"]);
  });
});
