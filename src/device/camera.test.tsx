import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import type { CameraHandle } from "@/shared/interfaces/camera";

import { camera } from "./camera";

const mockTakePicture = jest.fn();

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual<typeof import("react")>("react");
  const { View } = jest.requireActual<typeof import("react-native")>("react-native");
  return {
    Camera: {
      getCameraPermissionsAsync: async () => ({
        status: "denied",
        granted: false,
        canAskAgain: false,
      }),
    },
    CameraView({ ref, ...props }: { ref: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

function detectCode(payload: string, timeMs: number): void {
  jest.spyOn(Date, "now").mockReturnValue(timeMs);
  fireEvent(screen.getByTestId("camera"), "barcodeScanned", { data: payload });
}

afterEach(() => jest.restoreAllMocks());

it("reports a permission that only the settings can grant", async () => {
  expect(await camera.getPermission()).toEqual({ status: "denied", canAskAgain: false });
});

describe("Preview", () => {
  function capturePhoto(): Promise<string> | undefined {
    const ref = createRef<CameraHandle>();
    render(<camera.Preview ref={ref} facing="back" />);
    return ref.current?.capturePhoto();
  }

  it("resolves a capture with the picture's URI", async () => {
    mockTakePicture.mockResolvedValue({ uri: "file:///cache/picture.jpg" });
    expect(await capturePhoto()).toBe("file:///cache/picture.jpg");
  });

  it("rejects a capture that returns no picture", async () => {
    mockTakePicture.mockResolvedValue(undefined);
    await expect(capturePhoto()).rejects.toThrow("returned no picture");
  });
});

describe("QrScanner", () => {
  it("reports each code once while it stays in the frame", () => {
    const onScan = jest.fn();
    render(<camera.QrScanner onScan={onScan} />);
    for (const timeMs of [0, 1500, 3000]) {
      detectCode("first", timeMs);
      detectCode("second", timeMs);
    }
    expect(onScan.mock.calls).toEqual([["first"], ["second"]]);
  });

  it("reports a code again after it has left the frame", () => {
    const onScan = jest.fn();
    render(<camera.QrScanner onScan={onScan} />);
    detectCode("first", 0);
    detectCode("first", 2000);
    expect(onScan).toHaveBeenCalledTimes(2);
  });

  it("reports a code that appeared during a pause only after the pause", () => {
    const onScan = jest.fn();
    render(<camera.QrScanner isPaused onScan={onScan} />);
    detectCode("first", 0);
    expect(onScan).not.toHaveBeenCalled();

    screen.rerender(<camera.QrScanner onScan={onScan} />);
    detectCode("first", 100);
    expect(onScan.mock.calls).toEqual([["first"]]);
  });
});
