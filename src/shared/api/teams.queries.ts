import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import type { Team } from "@/shared/domain/team";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { refetchQueries, updateCachedData } from "./cache-updates";
import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import { progressKeys } from "./progress.queries";
import type { MessageOf, Progress, Schemas } from "./types";

export type TeamMember = Schemas["TeamMember"];

/** A member lists teams by the hunt's id, and someone who has not joined by its code. */
export type TeamSource = { huntId: string } | { joinCode: string };

const teamKeys = {
  search: (source: TeamSource, search: string) => ["teamSearch", source, search] as const,
  members: (huntId: string) => [...huntKeys.scope(huntId), "teamMembers"] as const,
};

/** Keeps the previous results while a new search loads. */
export function useTeamSearch(source: TeamSource, search: string): PagedQuery<Team> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(teamKeys.search(source, search), (cursor) => {
      const query = { search, cursor };
      return getData(
        "huntId" in source
          ? api.GET("/hunts/{huntId}/teams", { params: { path: source, query } })
          : api.GET("/join-codes/{joinCode}/teams", { params: { path: source, query } }),
      );
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persistence: "none" },
  });
}

export function useTeamMembers(huntId: string): PagedQuery<TeamMember> {
  const { api } = useUserServices();
  return useInfiniteQuery(
    getPagedQueryOptions(teamKeys.members(huntId), (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/team/members", {
          params: { path: { huntId }, query: { cursor } },
        }),
      ),
    ),
  );
}

/** Compares the event with the cached progress, so it must run before `applyProgressEvent`. */
export function refetchChangedTeamMembers(
  queryClient: QueryClient,
  { huntId, team }: MessageOf<"progress">,
): void {
  const cachedTeam = queryClient.getQueryData<Progress>(progressKeys.detail(huntId))?.team;
  if (cachedTeam?.id === team?.id && cachedTeam?.memberCount === team?.memberCount) return;
  void refetchQueries(queryClient, teamKeys.members(huntId));
}

export function useSetTeamClosed(huntId: string): UseMutationResult<Team, Error, boolean> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (isClosed) =>
      getData(
        api.PATCH("/hunts/{huntId}/team", { params: { path: { huntId } }, body: { isClosed } }),
      ),
    onSuccess: (team) =>
      updateCachedData<Progress>(queryClient, progressKeys.detail(huntId), (progress) => ({
        ...progress,
        team,
      })),
  });
}

/** Creates the team if no team has this name. */
export function useSwitchTeam(
  huntId: string,
): UseMutationResult<Schemas["Participant"], Error, string> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (teamName) =>
      getData(
        api.PUT("/hunts/{huntId}/team", { params: { path: { huntId } }, body: { teamName } }),
      ),
    // Progress, standing and rewards all belong to the team.
    onSuccess: () => refetchQueries(queryClient, huntKeys.scope(huntId)),
  });
}
