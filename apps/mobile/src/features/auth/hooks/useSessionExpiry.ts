import { useEffect } from "react";
import { useIsAppActive } from "../../../services/deviceState";
import { endPortalSession, usePortalSession } from "../portalSession";

/** Ends the session when its token expires. Timers pause in the background, so it restarts on return. */
export function useSessionExpiry(): void {
  const expiresAtMs = usePortalSession((state) => state.session?.expiresAtMs);
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (expiresAtMs === undefined || !isAppActive) return;
    const timer = setTimeout(() => void endPortalSession("expired"), expiresAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [expiresAtMs, isAppActive]);
}
