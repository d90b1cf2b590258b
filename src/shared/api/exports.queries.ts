import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { Schemas } from "./types";

export type ExportSize = Schemas["ExportSize"];

export function useExportSizes(huntId: string): UseQueryResult<Schemas["ExportSizes"]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [...huntKeys.scope(huntId), "exportSizes"],
    queryFn: () => getData(api.GET("/hunts/{huntId}/exports", { params: { path: { huntId } } })),
    refetchOnMount: "always",
  });
}
