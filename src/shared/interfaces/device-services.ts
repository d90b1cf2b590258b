import type { Haptics } from "./haptics";
import type { Network } from "./network";
import type { Random } from "./random";
import type { SecureStore } from "./secure-store";

/** Everything that needs a phone. An entry point creates the services and passes them to `<App>`. */
export interface DeviceServices {
  haptics: Haptics;
  network: Network;
  random: Random;
  secureStore: SecureStore;
}
