import { useJoinHunt } from "@/shared/api/join.queries";
import { prefetchHunt } from "@/shared/api/prefetch-hunt";
import type { Schemas } from "@/shared/api/types";
import { useOpenHunt } from "@/shared/hooks/use-open-hunt";
import { useDevice } from "@/shared/providers/device.provider";
import { useUserServices } from "@/shared/providers/user-services.provider";

/** Returns a function that joins a hunt, starts storing it for offline play and opens it. */
export function useEnterHunt(): (request: Schemas["JoinHuntRequest"]) => Promise<void> {
  const services = useUserServices();
  const { haptics } = useDevice();
  const joinHunt = useJoinHunt();
  const openHunt = useOpenHunt();

  return async (request) => {
    const { huntId } = await joinHunt.mutateAsync(request);
    void prefetchHunt(services, huntId);
    haptics.playSuccess();
    openHunt({ id: huntId, status: "launched" }, "playing");
  };
}
