import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { refetchQueries } from "./cache-updates";
import { type ApiClient, getData } from "./client";
import { huntKeys, invalidateHuntLists, useHuntMutation } from "./hunts.queries";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import type { Hunt, Schemas } from "./types";

export type RosterPlayer = Schemas["RosterPlayer"];
export type RosterTeam = Schemas["RosterTeam"];

interface PlayerFilter {
  /** Matches a part of the player's name or of their team's. */
  search?: string;
  teamId?: string;
  status?: Schemas["ParticipantStatus"];
}

export const rosterKeys = {
  all: (huntId: string) => [...huntKeys.scope(huntId), "roster"] as const,
  players: (huntId: string, filter: PlayerFilter) =>
    [...rosterKeys.all(huntId), "players", filter] as const,
  teams: (huntId: string, search: string) => [...rosterKeys.all(huntId), "teams", search] as const,
};

/** For organizers. Keeps the previous results while a new search loads. */
export function useRosterPlayers(huntId: string, filter: PlayerFilter): PagedQuery<RosterPlayer> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(rosterKeys.players(huntId, filter), (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/participants", {
          params: { path: { huntId }, query: { ...filter, cursor } },
        }),
      ),
    ),
    placeholderData: keepPreviousData,
    // No event reports a change of points to this list.
    staleTime: 0,
    meta: { persistence: "none" },
  });
}

export function useRosterTeams(huntId: string, search: string): PagedQuery<RosterTeam> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(rosterKeys.teams(huntId, search), (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/roster-teams", {
          params: { path: { huntId }, query: { search, cursor } },
        }),
      ),
    ),
    placeholderData: keepPreviousData,
    // No event reports a change of points to this list.
    staleTime: 0,
    meta: { persistence: "none" },
  });
}

/** Organizers receive a hunt event for each join. A refetch in flight is kept, so joins cannot starve it. */
export function invalidateRoster(queryClient: QueryClient, { huntId }: { huntId: string }): void {
  void queryClient.invalidateQueries(
    { queryKey: rosterKeys.all(huntId) },
    { cancelRefetch: false },
  );
}

type RosterMutation<Input> = UseMutationResult<unknown, Error, Input>;

/** A change that settles once the hunt's open roster lists show it. */
export function useRosterMutation<Input, Result>(
  huntId: string,
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => refetchQueries(queryClient, rosterKeys.all(huntId)),
  });
}

/** A null `displayName` restores the account name. */
export function useRenamePlayer(
  huntId: string,
): RosterMutation<{ participantId: string } & Schemas["RenamePlayerRequest"]> {
  return useRosterMutation(huntId, (api, { participantId, ...body }) =>
    api.PUT("/hunts/{huntId}/participants/{participantId}/name", {
      params: { path: { huntId, participantId } },
      body,
    }),
  );
}

export function useMovePlayer(
  huntId: string,
): RosterMutation<{ participantId: string } & Schemas["MovePlayerRequest"]> {
  return useRosterMutation(huntId, (api, { participantId, ...body }) =>
    api.PUT("/hunts/{huntId}/participants/{participantId}/team", {
      params: { path: { huntId, participantId } },
      body,
    }),
  );
}

export function useSetPlayerRemoved(
  huntId: string,
): RosterMutation<{ participantId: string } & Schemas["RemovalRequest"]> {
  return useRosterMutation(huntId, (api, { participantId, ...body }) =>
    api.PUT("/hunts/{huntId}/participants/{participantId}/removal", {
      params: { path: { huntId, participantId } },
      body,
    }),
  );
}

export function useSetDisqualified(
  huntId: string,
): RosterMutation<{ competitorId: string } & Schemas["DisqualificationRequest"]> {
  return useRosterMutation(huntId, (api, { competitorId, ...body }) =>
    api.PUT("/hunts/{huntId}/competitors/{competitorId}/disqualification", {
      params: { path: { huntId, competitorId } },
      body,
    }),
  );
}

export function usePrepareTeam(huntId: string): RosterMutation<Schemas["TeamNameRequest"]> {
  return useRosterMutation(huntId, (api, body) =>
    api.POST("/hunts/{huntId}/teams", { params: { path: { huntId } }, body }),
  );
}

export function useRenameTeam(
  huntId: string,
): RosterMutation<{ teamId: string } & Schemas["TeamNameRequest"]> {
  return useRosterMutation(huntId, (api, { teamId, ...body }) =>
    api.PUT("/hunts/{huntId}/teams/{teamId}/name", { params: { path: { huntId, teamId } }, body }),
  );
}

export function useDeleteTeam(huntId: string): RosterMutation<{ teamId: string }> {
  return useRosterMutation(huntId, (api, { teamId }) =>
    api.DELETE("/hunts/{huntId}/teams/{teamId}", { params: { path: { huntId, teamId } } }),
  );
}

export function useUpdateJoiningRules(
  huntId: string,
): UseMutationResult<Hunt, Error, Schemas["JoiningRulesRequest"]> {
  return useHuntMutation((api, body) =>
    api.PATCH("/hunts/{huntId}/joining-rules", { params: { path: { huntId } }, body }),
  );
}

export function useReplaceJoinCode(huntId: string): UseMutationResult<Hunt, Error, void> {
  return useHuntMutation((api) =>
    api.POST("/hunts/{huntId}/replace-join-code", { params: { path: { huntId } } }),
  );
}

export function useLeaveHunt(huntId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => api.POST("/hunts/{huntId}/leave", { params: { path: { huntId } } }),
    onSuccess: () => invalidateMembership(queryClient, huntId),
  });
}

/** Call it after the user gave up one of their roles in a hunt. */
export function invalidateMembership(queryClient: QueryClient, huntId: string): void {
  invalidateHuntLists(queryClient);
  void refetchQueries(queryClient, huntKeys.detail(huntId));
}
