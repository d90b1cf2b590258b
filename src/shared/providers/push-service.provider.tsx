import { createContext, useContext, useState } from "react";

import type { PushService } from "@/shared/interfaces/push-service";
import { createServerPushService } from "@/shared/realtime/server-push-service";
import type { UserServices } from "@/shared/services/user-services";

import { useUserServices } from "./user-services.provider";

export type PushServiceFactory = (services: UserServices) => PushService;

export const PushServiceFactoryContext = createContext<PushServiceFactory | undefined>(undefined);

/** Creates the session's `PushService`, which the caller registers. */
export function usePushService(): PushService {
  const createPushService = useContext(PushServiceFactoryContext) ?? createServerPushService;
  const services = useUserServices();
  const [pushService] = useState(() => createPushService(services));
  return pushService;
}
