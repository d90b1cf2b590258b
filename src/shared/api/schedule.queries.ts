import type { UseMutationResult } from "@tanstack/react-query";

import { useHuntMutation } from "./hunts.queries";
import type { Hunt, Schemas } from "./types";

export function useDelayStart(
  huntId: string,
): UseMutationResult<Hunt, Error, Schemas["DelayStartRequest"]> {
  return useHuntMutation((api, body) =>
    api.POST("/hunts/{huntId}/delay-start", { params: { path: { huntId } }, body }),
  );
}

export function useExtendHunt(
  huntId: string,
): UseMutationResult<Hunt, Error, Schemas["ExtendHuntRequest"]> {
  return useHuntMutation((api, body) =>
    api.POST("/hunts/{huntId}/extend", { params: { path: { huntId } }, body }),
  );
}

export function useEndHunt(
  huntId: string,
): UseMutationResult<Hunt, Error, Schemas["EndHuntRequest"]> {
  return useHuntMutation((api, body) =>
    api.POST("/hunts/{huntId}/end", { params: { path: { huntId } }, body }),
  );
}
