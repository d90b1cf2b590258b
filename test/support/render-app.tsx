import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/app";
import type { Session } from "@/shared/api/types";
import { SESSION_KEY } from "@/shared/stores/session.store";

import { createTestDevice, type TestDevice } from "../doubles/test-device";
import { createPage, createSession } from "../fixtures/entities";
import { FAKE_API_URL, FakeServer } from "./fake-server";

export interface TestContext {
  server: FakeServer;
  device: TestDevice;
}

/**
 * Call it in `beforeEach`: an empty phone, and a server on which the user has no hunts. It installs
 * fake timers, which `findBy` and `waitFor` advance, so no result depends on the machine's speed.
 */
export async function createTestContext(): Promise<TestContext> {
  // React's scheduler keeps the `setImmediate` that it was loaded with.
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });
  await AsyncStorage.clear();
  const server = new FakeServer().on("GET /hunts", () => createPage([]));
  return { server, device: createTestDevice() };
}

interface RenderAppOptions {
  /** The origin of a real server, in place of the `FakeServer`. */
  apiUrl?: string;
  /** The stored session. Null starts signed out. */
  session?: Session | null;
  /** The link that opens the app, after `waypost://`. */
  path?: string;
}

/** Starts the whole app. To restart it, call `screen.unmount()` and then this again. */
export async function renderApp(
  { device }: Pick<TestContext, "device">,
  { apiUrl = FAKE_API_URL, session = createSession(), path }: RenderAppOptions = {},
): Promise<void> {
  if (session) await device.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(path ? `waypost://${path}` : null);
  render(<App apiUrl={apiUrl} device={device} />);
  // Lets the app read its stored session and cache.
  await act(() => Promise.resolve());
}
