import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

import { DEVICE_CREDENTIAL_KEY } from "@/shared/services/device-identity";

import { type ApiUser, createUser } from "../../dev/api/users";
import { createTestDevice, type TestDevice } from "../doubles/test-device";
import { renderApp } from "../support/render-app";
import { type RunningServer, startTemporaryServer } from "../support/temporary-server";

interface FlowOptions {
  /** The user whose session is stored. Without one, the app opens on Sign-in. */
  user?: ApiUser;
  /** The link that opens the app, after `waypost://`. */
  path?: string;
  /** Pass the result of an earlier `renderApp`, after `screen.unmount()`, to restart the app. */
  device?: TestDevice;
}

interface Flows {
  createUser: (displayName?: string) => Promise<ApiUser>;
  /** Renders the whole app against the server, and returns its device. */
  renderApp: (options?: FlowOptions) => Promise<TestDevice>;
}

/** Registers the hooks that run the real server for the tests of the calling file. */
export function setUpFlows(): Flows {
  let server: RunningServer | undefined;

  function getApiUrl(): string {
    if (!server) throw new Error("The server runs only inside tests and hooks.");
    return server.origin;
  }

  beforeAll(async () => {
    configure({ asyncUtilTimeout: 30_000 });
    // A real server's responses and events arrive at any time, so `act` cannot enclose them.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    server = await startTemporaryServer();
  });
  beforeEach(() => AsyncStorage.clear());
  afterAll(() => server?.stop());

  return {
    createUser: (displayName) => createUser(getApiUrl(), { displayName }),
    async renderApp({ user, path, device = createTestDevice() } = {}) {
      if (user) await device.secureStore.setItem(DEVICE_CREDENTIAL_KEY, user.deviceCredential);
      await renderApp({ device }, { apiUrl: getApiUrl(), session: user?.session ?? null, path });
      return device;
    },
  };
}
