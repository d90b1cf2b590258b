import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { Schemas } from "./types";

type PublicDisplay = Schemas["PublicDisplay"];

const PATH = "/hunts/{huntId}/public-display";

function getQueryKey(huntId: string): readonly unknown[] {
  return [...huntKeys.scope(huntId), "publicDisplay"];
}

export function usePublicDisplay(huntId: string): UseQueryResult<PublicDisplay> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: getQueryKey(huntId),
    queryFn: () => getData(api.GET(PATH, { params: { path: { huntId } } })),
    refetchOnMount: "always",
    // The link is a secret, and the persisted cache is not encrypted.
    meta: { persistence: "none" },
  });
}

export function useCreatePublicDisplay(
  huntId: string,
): UseMutationResult<PublicDisplay, Error, void> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => getData(api.PUT(PATH, { params: { path: { huntId } } })),
    onSuccess: (display) => queryClient.setQueryData(getQueryKey(huntId), display),
  });
}

export function useRevokePublicDisplay(huntId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => api.DELETE(PATH, { params: { path: { huntId } } }),
    onSuccess: () => queryClient.setQueryData<PublicDisplay>(getQueryKey(huntId), { url: null }),
  });
}
