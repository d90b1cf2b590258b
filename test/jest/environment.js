const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { WebSocket } = require("ws");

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
      WebSocket,
    };
  }
};
