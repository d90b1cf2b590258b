import { useJoinHunt } from "@/shared/api/join.queries";
import type { Schemas } from "@/shared/api/types";
import { useOpenHunt } from "@/shared/hooks/use-open-hunt";
import { useDevice } from "@/shared/providers/device.provider";

/** Returns a function that joins a hunt, starts storing it for offline play and opens it. */
export function useEnterHunt(): (request: Schemas["JoinHuntRequest"]) => Promise<void> {
  const { haptics } = useDevice();
  const joinHunt = useJoinHunt();
  const openHunt = useOpenHunt();

  return async (request) => {
    const { huntId } = await joinHunt.mutateAsync(request);
    haptics.playSuccess();
    openHunt({ id: huntId, status: "launched" }, "playing");
  };
}
