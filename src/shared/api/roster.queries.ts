import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import type { Schemas } from "./types";

export type RosterPlayer = Schemas["RosterPlayer"];

export interface PlayerFilter {
  /** Matches a part of the player's name or of their team's. */
  search?: string;
  teamId?: string;
  status?: Schemas["ParticipantStatus"];
}

export const rosterKeys = {
  all: (huntId: string) => [...huntKeys.scope(huntId), "roster"] as const,
  players: (huntId: string, filter: PlayerFilter) =>
    [...rosterKeys.all(huntId), "players", filter] as const,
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
    meta: { persistence: "none" },
  });
}
