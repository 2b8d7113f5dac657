import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 350;

/** True when the window, measured in text units, is below `minWidth`: a small phone or large text. */
export function useIsNarrow(minWidth: number = NARROW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
