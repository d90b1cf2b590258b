import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { DownloadControls } from "./transfer-client";
import type { Schemas } from "./types";

export type ExportKind = keyof Schemas["ExportSizes"];
export type ExportSize = Schemas["ExportSize"];

export function useExportSizes(huntId: string): UseQueryResult<Schemas["ExportSizes"]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [...huntKeys.scope(huntId), "exportSizes"],
    queryFn: () => getData(api.GET("/hunts/{huntId}/exports", { params: { path: { huntId } } })),
    refetchOnMount: "always",
  });
}

/** Returns a function that resolves with the URI of an export in the cache directory. */
export function useDownloadExport(
  huntId: string,
  kind: ExportKind,
): (fileName: string, controls: DownloadControls) => Promise<string> {
  const { transfers } = useUserServices();
  return (fileName, controls) =>
    transfers.downloadFile(`/hunts/${huntId}/exports/${kind}`, fileName, controls);
}
