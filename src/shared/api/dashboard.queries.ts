import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { Schemas } from "./types";

export type Dashboard = Schemas["Dashboard"];

export function useDashboard(huntId: string): UseQueryResult<Dashboard> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [...huntKeys.scope(huntId), "dashboard"],
    queryFn: () => getData(api.GET("/hunts/{huntId}/dashboard", { params: { path: { huntId } } })),
  });
}
