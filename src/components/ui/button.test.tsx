import { fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "./button";

function pressSave(): void {
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

describe("Button", () => {
  it("ignores a second press while the first is pending", () => {
    const onPress = jest.fn(() => new Promise(() => undefined));
    render(<Button label="Save" onPress={onPress} />);
    pressSave();
    pressSave();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("accepts another press after the first has settled", async () => {
    const onPress = jest.fn(() => Promise.resolve());
    render(<Button label="Save" onPress={onPress} />);
    pressSave();
    await screen.findByRole("button", { busy: false });
    pressSave();
    await screen.findByRole("button", { busy: false });
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it("ignores a press while loading", () => {
    const onPress = jest.fn();
    render(<Button label="Save" isLoading onPress={onPress} />);
    pressSave();
    expect(onPress).not.toHaveBeenCalled();
  });

  it("shows its reason while disabled", () => {
    render(<Button label="Save" isDisabled disabledReason="Add a task" onPress={jest.fn()} />);
    expect(screen.getByText("Add a task")).toBeOnTheScreen();
  });

  it("hides its reason while enabled", () => {
    render(<Button label="Save" disabledReason="Add a task" onPress={jest.fn()} />);
    expect(screen.queryByText("Add a task")).toBeNull();
  });
});
