import { fireEvent, render, screen, within } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { Button } from "./button";
import { Overlay } from "./overlay";
import { ToastProvider, useToast } from "./toast.provider";

function renderOverlay(onRequestClose = jest.fn()): void {
  render(
    <Overlay label="Photo" onRequestClose={onRequestClose}>
      {null}
    </Overlay>,
  );
}

function SaveButton(): ReactElement {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast({ message: "Saved" })} />;
}

function OverlayStack({ labels }: { labels: string[] }): ReactElement {
  return (
    <ToastProvider>
      <SaveButton />
      {labels.map((label) => (
        <Overlay key={label} label={label} onRequestClose={jest.fn()}>
          {null}
        </Overlay>
      ))}
    </ToastProvider>
  );
}

function pressSave(): void {
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

it("shows a toast inside the top overlay only", () => {
  render(<OverlayStack labels={["Sheet", "Dialog"]} />);

  pressSave();

  const toastCounts = screen
    .UNSAFE_getAllByType(Overlay)
    .map((overlay) => within(overlay).queryAllByText("Saved").length);
  expect(toastCounts).toEqual([0, 1]);
});

it("keeps a toast after its overlay closes", () => {
  render(<OverlayStack labels={["Sheet"]} />);
  pressSave();

  screen.rerender(<OverlayStack labels={[]} />);

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  it("asks to close on the back button", () => {
    const onRequestClose = jest.fn();
    renderOverlay(onRequestClose);

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(onRequestClose).toHaveBeenCalledTimes(1);
  });
} else {
  it("dismisses the keyboard of the screen that it covers", () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    renderOverlay();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it("shows a toast in the window's overlay layer, above modal screens", () => {
    render(<SaveButton />, { wrapper: ToastProvider });

    pressSave();

    expect(within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText("Saved")).toBeOnTheScreen();
  });
}
