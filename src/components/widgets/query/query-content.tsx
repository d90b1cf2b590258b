import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { ErrorState } from "@/components/ui/error-state";
import { SkeletonList } from "@/components/ui/skeleton";
import { isRefusal, NetworkError } from "@/shared/api/api-error";
import { getErrorMessage } from "@/shared/api/error-messages";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

interface QueryState<Data> extends Pick<UseQueryResult<Data>, "data" | "error"> {
  refetch: () => Promise<unknown>;
}

/** Returns the data to show. A cached copy outlives a failed refetch, but not a refused one. */
export function getQueryData<Data>(query: QueryState<Data>): Data | undefined {
  return isRefusal(query.error) ? undefined : query.data;
}

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  /** Shown during the first load. Defaults to rows without gutters. */
  skeleton?: ReactNode;
}

/** The loading, error or offline state of a query that has no data to show. */
export function QueryFallback<Data>({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps<Data>): ReactElement {
  const words = useVocabulary();
  if (!query.error) return <>{skeleton}</>;
  return (
    <ErrorState
      isOffline={query.error instanceof NetworkError}
      message={getErrorMessage(query.error, words)}
      onRetry={() => query.refetch()}
    />
  );
}

interface QueryContentProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or else its loading, error or offline state. */
export function QueryContent<Data>({ children, ...props }: QueryContentProps<Data>): ReactElement {
  const data = getQueryData(props.query);
  return data === undefined ? <QueryFallback {...props} /> : <>{children(data)}</>;
}
