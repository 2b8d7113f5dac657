import { useEffect } from "react";
import type { TabScreenProps } from "./routes";

/** Long enough for Home to be painted first. */
const PRELOAD_DELAY_MS = 300;

/** Mounts the other tabs in the background, so that the first tap on each only has to show it. */
export function useTabPreloading(navigation: TabScreenProps<"Home">["navigation"]): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const tabName of ["Track", "Calculator", "More"] as const) navigation.preload(tabName);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
}
