import { IsRestoringProvider, type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { persistQueryClientRestore } from "@tanstack/react-query-persist-client";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { createPersistOptions, startPersistence } from "@/shared/api/query-persistence";

import { useDevice } from "./device.provider";

interface PersistedQueryProviderProps {
  queryClient: QueryClient;
  userId: string;
  children: ReactNode;
}

/** Like `PersistQueryClientProvider`, which would write the cache after every live event. */
export function PersistedQueryProvider({
  queryClient,
  userId,
  children,
}: PersistedQueryProviderProps): ReactElement {
  const { fileStore } = useDevice();
  const [options] = useState(() => createPersistOptions(userId, fileStore));
  const [isRestoring, setIsRestoring] = useState(true);

  useEffect(() => {
    persistQueryClientRestore({ ...options, queryClient })
      // Restored data is shown at once, but it may have missed events, however recent it is.
      .then(() => queryClient.invalidateQueries({ refetchType: "none" }))
      .catch((error: unknown) => console.error("Failed to restore the query cache", error))
      .finally(() => setIsRestoring(false));
  }, [queryClient, options]);

  useEffect(
    () => (isRestoring ? undefined : startPersistence(queryClient, options)),
    [queryClient, options, isRestoring],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
