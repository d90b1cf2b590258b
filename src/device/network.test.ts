import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "./network";

it("checks reachability against the app's own server", () => {
  createNetwork("https://waypost.example");
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://waypost.example/api/v1/health" }),
  );
});
