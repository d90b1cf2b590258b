import { useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { refetchQueries } from "./cache-updates";
import { getData } from "./client";
import { huntKeys, invalidateHuntLists } from "./hunts.queries";
import type { Schemas } from "./types";

export type HuntPreview = Schemas["HuntPreview"];

/** A mutation, because failed lookups are rate limited and must never be refetched unasked. */
export function usePreviewHunt(): UseMutationResult<HuntPreview, Error, string> {
  const { api } = useUserServices();
  return useMutation({
    mutationFn: (joinCode) =>
      getData(api.GET("/join-codes/{joinCode}", { params: { path: { joinCode } } })),
  });
}

/** Only for a code that `usePreviewHunt` has found, so that no lookup fails. */
export function useKnownPreview(joinCode: string): HuntPreview | undefined {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ["huntPreview", joinCode],
    queryFn: () => getData(api.GET("/join-codes/{joinCode}", { params: { path: { joinCode } } })),
    gcTime: 0,
    meta: { persistence: "none" },
  }).data;
}

/** Idempotent: a user who has already joined receives the same participant. */
export function useJoinHunt(): UseMutationResult<
  Schemas["Participant"],
  Error,
  Schemas["JoinHuntRequest"]
> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (body) => getData(api.POST("/participants", { body })),
    async onSuccess({ huntId }) {
      invalidateHuntLists(queryClient);
      // An organizer has cached the hunt as a non-participant.
      await refetchQueries(queryClient, huntKeys.scope(huntId));
    },
  });
}
