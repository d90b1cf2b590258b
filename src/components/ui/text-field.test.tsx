import { fireEvent, render, screen } from "@testing-library/react-native";

import { TextField } from "./text-field";

describe("TextField", () => {
  it("counts an emoji as one character", () => {
    render(<TextField label="Title" value="Go 🦊" characterLimit={80} />);
    fireEvent(screen.getByLabelText("Title"), "focus");
    expect(screen.getByText("4 / 80")).toBeOnTheScreen();
  });

  it("shows the counter without focus when the text exceeds the limit", () => {
    render(<TextField label="Title" value="Harbour" characterLimit={5} />);
    expect(screen.getByText("7 / 5")).toBeOnTheScreen();
  });
});
