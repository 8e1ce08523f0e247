import type { ReactNode } from "react";

import { isUnreachable } from "../api/errors";
import { useIsOffline } from "../client/hooks/useClient";
import { ErrorState } from "./ErrorState";
import { ListSkeleton } from "./ListSkeleton";

interface LoadStateProps {
  query: { error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  /** Overrides the default offline message, which assumes cacheable content. */
  offlineMessage?: string;
}

/** Replaces content that has not loaded: a skeleton, or the failure with Retry. */
export function LoadState({ query, skeleton = <ListSkeleton />, offlineMessage }: LoadStateProps) {
  const isOffline = useIsOffline();
  if (!query.error) return skeleton;
  const isDisconnected = isOffline || isUnreachable(query.error);
  return (
    <ErrorState
      isOffline={isDisconnected}
      message={isDisconnected ? offlineMessage : undefined}
      onRetry={() => void query.refetch()}
    />
  );
}
