import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { Schemas } from "./types";

export type WrongAnswer = Schemas["WrongAnswer"];

export const wrongAnswerKeys = {
  scope: (huntId: string) => [...huntKeys.scope(huntId), "wrongAnswers"] as const,
};

/** The most frequent wrong answers to one task or, without `taskId`, to any of the hunt's. */
export function useWrongAnswers(huntId: string, taskId?: string): UseQueryResult<WrongAnswer[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [...wrongAnswerKeys.scope(huntId), { taskId }],
    async queryFn() {
      const params = { path: { huntId }, query: { taskId } };
      return (await getData(api.GET("/hunts/{huntId}/wrong-answers", { params }))).items;
    },
  });
}
