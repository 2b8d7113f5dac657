import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { FIXED_COLORS } from "../../theme";

export function BrandMark({ size }: { size: number }): ReactElement {
  const { tile, lid, leftSide, rightSide } = FIXED_COLORS.mark;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={tile} />
      <Path d="M32 12 49.5 21.7 32 31.4 14.5 21.7Z" fill={lid} />
      <Path d="M13.5 24.4 30.7 34V53L13.5 43.4Z" fill={leftSide} />
      <Path d="M50.5 24.4 33.3 34V53L50.5 43.4Z" fill={rightSide} />
    </Svg>
  );
}
