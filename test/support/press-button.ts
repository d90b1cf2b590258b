import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the button once it exists, and applies the updates of the microtasks that follow. */
export async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(() => {
    fireEvent.press(button);
    return Promise.resolve();
  });
}
