import NetInfo from "@react-native-community/netinfo";

import { API_BASE_PATH } from "@/shared/api/client";
import type { Network } from "@/shared/interfaces/network";

export function createNetwork(apiUrl: string): Network {
  // By default, netinfo polls a Google URL on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}${API_BASE_PATH}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    // isInternetReachable is ignored: Android reports false on a local network that reaches the API.
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
