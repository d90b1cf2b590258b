import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/shared/hooks/use-session";
import { useCurrentUser, useUserServices } from "@/shared/providers/user-services.provider";

import { updateCachedData } from "./cache-updates";
import { getData } from "./client";
import { getPagedQueryOptions, type PagedData, type PagedQuery, updatePagedItems } from "./paging";
import { useStoreProfile } from "./profile.queries";
import type { Schemas } from "./types";

export type SignedInDevice = Schemas["Device"];
export type OwnedHunt = Schemas["OwnedHunt"];
type OperatorLinks = Schemas["OperatorLinks"];

const accountKeys = {
  devices: ["devices"] as const,
  ownedHunts: ["ownedHunts"] as const,
  operatorLinks: ["operatorLinks"] as const,
};

/** Resolves with the new code, which replaces any earlier one. */
export function useCreateRecoveryCode(): UseMutationResult<string, Error, void> {
  const { api } = useUserServices();
  const user = useCurrentUser();
  const storeProfile = useStoreProfile();
  return useMutation({
    mutationFn: async () => (await getData(api.POST("/me/recovery-code"))).recoveryCode,
    onSuccess: () => storeProfile({ ...user, hasRecoveryCode: true }),
    gcTime: 0,
  });
}

export function useSignedInDevices(): PagedQuery<SignedInDevice> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(accountKeys.devices, (cursor) =>
      getData(api.GET("/me/devices", { params: { query: { cursor } } })),
    ),
    staleTime: 0,
  });
}

export function useRevokeDevice(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (deviceId) =>
      api.DELETE("/me/devices/{deviceId}", { params: { path: { deviceId } } }),
    onSuccess: (_, deviceId) =>
      updateCachedData<PagedData<SignedInDevice> | undefined>(
        queryClient,
        accountKeys.devices,
        (data) => updatePagedItems(data, (devices) => devices.filter(({ id }) => id !== deviceId)),
      ),
  });
}

/** Never cached: the user confirms a deletion on the strength of this list. */
export function useOwnedHunts(): PagedQuery<OwnedHunt> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(accountKeys.ownedHunts, (cursor) =>
      getData(api.GET("/me/owned-hunts", { params: { query: { cursor } } })),
    ),
    gcTime: 0,
    staleTime: 0,
    meta: { persistence: "none" },
  });
}

export function useOperatorLinks(): UseQueryResult<OperatorLinks> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: accountKeys.operatorLinks,
    queryFn: () => getData(api.GET("/operator-links")),
  });
}

export function useSignOut(): UseMutationResult<void, Error, { removeAccount: boolean }> {
  const { api } = useUserServices();
  const signOut = useSession((state) => state.signOut);
  return useMutation({ mutationFn: (options) => signOut(api, options) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useUserServices();
  const deleteAccount = useSession((state) => state.deleteAccount);
  return useMutation({ mutationFn: () => deleteAccount(api) });
}
