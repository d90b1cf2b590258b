const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { WebSocket } = require("ws");

/** Like a phone's WebSocket, and unlike that of `ws`, it does not throw an unhandled error event. */
class PhoneWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on("error", () => undefined);
  }
}

/** Saves Node's network classes before jest-expo replaces them with stubs. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetworkGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      FormData,
      Blob,
      File,
      WebSocket: PhoneWebSocket,
    };
  }
};
