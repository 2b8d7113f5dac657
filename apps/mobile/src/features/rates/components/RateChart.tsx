import type { ExchangeRate } from "@tiba/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Polygon, Polyline, Stop } from "react-native-svg";
import { useTheme } from "../../../theme";

const CHART_HEIGHT = 116;
const CHART_PADDING = 6;
/** Space under the lowest point, so that the filled area never has zero height. */
const BASELINE_HEIGHT = 24;

/** Maps each of `values` linearly onto the range from `start` to `end`. */
function scaleValues(values: number[], start: number, end: number): number[] {
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  return values.map(
    (value) => start + (end - start) * (valueRange === 0 ? 0.5 : (value - minValue) / valueRange),
  );
}

export function RateChart({
  rates,
  description,
}: {
  rates: ExchangeRate[];
  description: string;
}): ReactElement {
  const color = useTheme().colors.primary;
  const [width, setWidth] = useState(0);
  const rightEdge = width - CHART_PADDING;
  const xValues = scaleValues(
    rates.map((rate) => Date.parse(rate.validFrom)),
    CHART_PADDING,
    rightEdge,
  );
  const yValues = scaleValues(
    rates.map((rate) => rate.ratePerUnit),
    CHART_HEIGHT - BASELINE_HEIGHT,
    CHART_PADDING,
  );
  const points = xValues.map((x, index) => `${x},${yValues[index]}`).join(" ");

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id="area" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0.22} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={`${CHART_PADDING},${CHART_HEIGHT} ${points} ${rightEdge},${CHART_HEIGHT}`}
          fill="url(#area)"
        />
        <Polyline
          points={points}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={xValues.at(-1)} cy={yValues.at(-1)} r={5} fill={color} />
      </Svg>
    </View>
  );
}
