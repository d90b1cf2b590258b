import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { useHuntMutation } from "./hunts.queries";
import type { Hunt, Schemas } from "./types";
import { useRepeatableRequest } from "./use-repeatable-request";

export type Template = Schemas["Template"];
export type TemplateId = Schemas["TemplateId"];

export function useTemplates(): UseQueryResult<Template[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ["templates"],
    queryFn: async () => (await getData(api.GET("/templates"))).items,
  });
}

export function useCreateHuntFromTemplate(): UseMutationResult<Hunt, Error, TemplateId> {
  const sendRepeatably = useRepeatableRequest();
  return useHuntMutation((api, templateId) =>
    sendRepeatably(templateId, (clientId) =>
      api.POST("/templates/{templateId}/hunts", {
        params: { path: { templateId } },
        body: { clientId },
      }),
    ),
  );
}
