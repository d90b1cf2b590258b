import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { storeTaskMutation } from "./tasks.queries";
import type { Hunt, Schemas, Task } from "./types";
import { useRepeatableRequest } from "./use-repeatable-request";

export type ImportPreview = Schemas["ImportPreview"];
export type ImportProblem = Schemas["ImportProblem"];
export type PortableTask = Schemas["PortableTask"];

const SAMPLE_FILE_NAME = "waypost-sample-tasks.csv";

/** Returns a function that resolves with the URI of the sample file in the cache directory. */
export function useDownloadImportSample({ format }: Hunt): () => Promise<string> {
  const { transfers } = useUserServices();
  return () => transfers.downloadFile(`/task-import-sample?format=${format}`, SAMPLE_FILE_NAME);
}

/** Returns a function that has the server read the file at `uri`. It stores nothing. */
export function usePreviewImport(
  huntId: string,
): (uri: string, onProgress: (fraction: number) => void) => Promise<ImportPreview> {
  const { transfers } = useUserServices();
  return (uri, onProgress) =>
    transfers.uploadFile<ImportPreview>(
      `/hunts/${huntId}/task-imports/preview`,
      { uri, mimeType: "application/octet-stream" },
      onProgress,
    );
}

export function useImportTasks(
  huntId: string,
): UseMutationResult<{ items: Task[] }, Error, PortableTask[]> {
  const { api, queryClient } = useUserServices();
  const sendRepeatably = useRepeatableRequest();
  return useMutation({
    mutationFn: (tasks) =>
      sendRepeatably(tasks, (clientId) =>
        getData(
          api.POST("/hunts/{huntId}/task-imports", {
            params: { path: { huntId } },
            body: { clientId, tasks },
          }),
        ),
      ),
    onSuccess: ({ items }) => storeTaskMutation(queryClient, { huntId, items }),
  });
}
