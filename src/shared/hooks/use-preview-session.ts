import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import type { Hunt } from "@/shared/api/types";
import { useAppServices } from "@/shared/providers/app-services.provider";
import { useDevice } from "@/shared/providers/device.provider";
import { type PreviewSession, startPreviewSession } from "@/shared/services/preview-session";
import { createUserServices } from "@/shared/services/user-services";

import { useSession } from "./use-session";

/** Starts a preview that lasts as long as the calling component. */
export function usePreviewSession(hunt: Hunt): UseQueryResult<PreviewSession> {
  const device = useDevice();
  const appServices = useAppServices();
  const session = useSession((state) => state.session);
  return useQuery({
    queryKey: ["previewSession", useId()],
    queryFn() {
      if (!session) throw new Error("A preview requires a session");
      const services = createUserServices(session, appServices, device);
      return startPreviewSession(services, hunt, appServices.clock.getNow());
    },
    staleTime: "static",
    gcTime: 0,
    structuralSharing: false,
    meta: { persistence: "none" },
  });
}
