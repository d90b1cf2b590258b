import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { useHuntMutation } from "./hunts.queries";
import { invalidateMembership, rosterKeys, useRosterMutation } from "./roster.queries";
import type { Hunt, Schemas } from "./types";

export type Organizer = Schemas["Organizer"];
export type OrganizerInvitation = Schemas["OrganizerInvitation"];
type NewOrganizerInvitation = Schemas["NewOrganizerInvitation"];

const organizerKeys = {
  list: (huntId: string) => [...rosterKeys.all(huntId), "organizers"] as const,
  invitations: (huntId: string) => [...rosterKeys.all(huntId), "invitations"] as const,
};

export function useOrganizers(huntId: string): UseQueryResult<Organizer[]> {
  const { api } = useUserServices();
  const params = { path: { huntId } };
  return useQuery({
    queryKey: organizerKeys.list(huntId),
    queryFn: async () => (await getData(api.GET("/hunts/{huntId}/organizers", { params }))).items,
  });
}

/** The unused codes, for the owner. */
export function useOrganizerInvitations(huntId: string): UseQueryResult<OrganizerInvitation[]> {
  const { api } = useUserServices();
  const params = { path: { huntId } };
  return useQuery({
    queryKey: organizerKeys.invitations(huntId),
    queryFn: async () =>
      (await getData(api.GET("/hunts/{huntId}/organizer-invitations", { params }))).items,
  });
}

export function useCreateInvitation(
  huntId: string,
): UseMutationResult<NewOrganizerInvitation, Error, void> {
  return useRosterMutation(huntId, (api) =>
    getData(api.POST("/hunts/{huntId}/organizer-invitations", { params: { path: { huntId } } })),
  );
}

export function useRevokeInvitation(huntId: string): UseMutationResult<unknown, Error, string> {
  return useRosterMutation(huntId, (api, invitationId) =>
    api.DELETE("/hunts/{huntId}/organizer-invitations/{invitationId}", {
      params: { path: { huntId, invitationId } },
    }),
  );
}

export function useAcceptInvitation(): UseMutationResult<Hunt, Error, string> {
  return useHuntMutation((api, code) => api.POST("/organizers", { body: { code } }));
}

export function useRemoveOrganizer(huntId: string): UseMutationResult<unknown, Error, string> {
  return useRosterMutation(huntId, (api, userId) =>
    api.DELETE("/hunts/{huntId}/organizers/{userId}", { params: { path: { huntId, userId } } }),
  );
}

export function useStopOrganizing(
  huntId: string,
  userId: string,
): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () =>
      api.DELETE("/hunts/{huntId}/organizers/{userId}", { params: { path: { huntId, userId } } }),
    onSuccess: () => invalidateMembership(queryClient, huntId),
  });
}

export function useTransferHunt(huntId: string): UseMutationResult<Hunt, Error, string> {
  return useHuntMutation((api, ownerId) =>
    api.POST("/hunts/{huntId}/transfer", { params: { path: { huntId } }, body: { ownerId } }),
  );
}
