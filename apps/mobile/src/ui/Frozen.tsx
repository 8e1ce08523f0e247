import { memo, type ReactNode } from "react";

interface FrozenProps {
  isFrozen: boolean;
  children: ReactNode;
}

/** Ignores new `children` while `isFrozen`. They keep their layout, and their own state updates. */
export const Frozen = memo(
  function Frozen({ children }: FrozenProps) {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);
