import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { PressDisabledContext } from "./Touchable";

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores presses just after it mounts, so that a double tap does not hit the controls that replace the tapped one. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <PressDisabledContext value={isDisabled}>{children}</PressDisabledContext>;
}
