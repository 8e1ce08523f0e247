import { useMutationState, type QueryClient } from "@tanstack/react-query";

interface OrderedMutation<Variables, Result> {
  mutationKey: unknown[];
  /** Mutations with the same `scopeId` run one at a time, in call order. */
  scopeId: string;
  variables: Variables;
  mutationFn: () => Promise<Result>;
}

/** Runs a mutation whose scope is chosen per call. The scope of useMutation is fixed per hook. */
export function executeInOrder<Variables, Result>(
  queryClient: QueryClient,
  { scopeId, variables, ...options }: OrderedMutation<Variables, Result>,
): Promise<Result> {
  const cache = queryClient.getMutationCache();
  const mutation = cache.build<Result, unknown, Variables, unknown>(queryClient, {
    ...options,
    scope: { id: scopeId },
    // With a gcTime of 0, a pending mutation restarts its timer continuously.
    gcTime: Infinity,
  });
  return mutation.execute(variables).finally(() => cache.remove(mutation));
}

/**
 * The variables of the pending mutations with `mutationKey`, oldest first. Overlay them on cached
 * data for an optimistic update: a rejected mutation is removed from the list, which rolls it back.
 */
export function usePendingVariables<Variables>(mutationKey: unknown[]): Variables[] {
  return useMutationState({
    filters: { mutationKey, status: "pending" },
    select: (mutation) => mutation.state.variables as Variables,
  });
}
