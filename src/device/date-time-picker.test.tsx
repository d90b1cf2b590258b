import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual<typeof import("react-native")>("react-native");
  return {
    __esModule: true,
    default: (props: object) => <View testID="wheels" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const props = {
  title: "Start",
  initialValue: new Date("2030-01-01T10:00:00Z"),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === "android") {
  it("opens the time dialog on the chosen day", () => {
    render(<DateTimePicker {...props} />);
    openDialog.mock.lastCall?.[0].onValueChange?.(event, new Date("2030-02-03T10:00:00Z"));
    expect(openDialog.mock.lastCall?.[0]).toMatchObject({
      mode: "time",
      value: new Date("2030-02-03T10:00:00Z"),
    });
  });

  it("confirms only the time dialog's value", () => {
    render(<DateTimePicker {...props} />);
    openDialog.mock.lastCall?.[0].onValueChange?.(event, new Date("2030-02-03T10:00:00Z"));
    openDialog.mock.lastCall?.[0].onValueChange?.(event, new Date("2030-02-03T14:30:00Z"));
    expect(props.onConfirm.mock.calls).toEqual([[new Date("2030-02-03T14:30:00Z")]]);
  });

  it("cancels when a dialog is dismissed", () => {
    render(<DateTimePicker {...props} />);
    openDialog.mock.lastCall?.[0].onDismiss?.();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it("does not reopen the dialog when its props change", () => {
    render(<DateTimePicker {...props} />);
    screen.rerender(<DateTimePicker {...props} initialValue={new Date(0)} onConfirm={jest.fn()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
} else {
  it("confirms the wheels' value without its seconds", () => {
    render(<DateTimePicker {...props} />);
    fireEvent(screen.getByTestId("wheels"), "valueChange", event, new Date("2030-02-03T14:30:45Z"));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(props.onConfirm).toHaveBeenCalledWith(new Date("2030-02-03T14:30:00Z"));
  });

  it("starts at minimumDate if initialValue is earlier", () => {
    render(<DateTimePicker {...props} minimumDate={new Date("2030-06-01T08:00:00Z")} />);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(props.onConfirm).toHaveBeenCalledWith(new Date("2030-06-01T08:00:00Z"));
  });

  it("cancels from the Cancel button", () => {
    render(<DateTimePicker {...props} />);
    fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
}
