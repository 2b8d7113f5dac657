import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** Renders `children` in a second, interruptible pass, so that a transition starts without them. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
