import { fireEvent, render, screen } from "@testing-library/react-native";

import { NumberField } from "./number-field";

describe("NumberField", () => {
  it.each([
    ["adds one step", "50", "Increase Points", "60"],
    ["stops at the maximum", "95", "Increase Points", "100"],
    ["stops at the minimum", "5", "Decrease Points", "1"],
    ["steps from zero when empty", "", "Increase Points", "10"],
  ])("%s", (_behavior, value, buttonName, expectedText) => {
    const onChangeText = jest.fn();
    render(
      <NumberField
        label="Points"
        value={value}
        min={1}
        max={100}
        step={10}
        onChangeText={onChangeText}
      />,
    );
    fireEvent.press(screen.getByRole("button", { name: buttonName }));
    expect(onChangeText).toHaveBeenCalledWith(expectedText);
  });
});
