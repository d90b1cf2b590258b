import { useInfiniteQuery } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import type { Schemas } from "./types";

export type AuditEntry = Schemas["AuditEntry"];

export function useAuditLog(huntId: string): PagedQuery<AuditEntry> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions([...huntKeys.scope(huntId), "auditLog"], (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/audit-log", { params: { path: { huntId }, query: { cursor } } }),
      ),
    ),
    refetchOnMount: "always",
  });
}
