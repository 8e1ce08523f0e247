import type { ReactNode } from "react";

import { isUnreachable } from "../../api/errors";
import { useIsOffline } from "../../client/hooks/useClient";
import { ErrorState } from "../../ui/ErrorState";
import { ListSkeleton } from "../../ui/ListSkeleton";

interface LoadStateProps {
  query: { error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
}

/** Stands in for content that has not loaded: a skeleton, or the failure with Retry. */
export function LoadState({ query, skeleton = <ListSkeleton /> }: LoadStateProps) {
  const isOffline = useIsOffline();
  if (!query.error) return skeleton;
  return (
    <ErrorState
      isOffline={isOffline || isUnreachable(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
