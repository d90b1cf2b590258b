import { fireEvent, render, screen } from "@testing-library/react-native";

import { CodeField } from "./code-field";

describe("CodeField", () => {
  it.each([
    ["upper-cases typed letters", "k7m", "K7M"],
    ["removes separators from a pasted code", " K7M-4QX\n", "K7M4QX"],
    ["drops characters after the sixth", "K7M4QXZ", "K7M4QX"],
  ])("%s", (_behavior, text, expectedCode) => {
    const onChangeText = jest.fn();
    render(<CodeField label="Join code" value="" onChangeText={onChangeText} />);
    fireEvent.changeText(screen.getByLabelText("Join code"), text);
    expect(onChangeText).toHaveBeenCalledWith(expectedCode);
  });

  it("shows its error as an alert", () => {
    render(<CodeField label="Join code" value="" error="No such hunt" onChangeText={jest.fn()} />);
    expect(screen.getByRole("alert")).toHaveTextContent("No such hunt");
  });
});
