import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, useTheme, type Tone } from "../../theme";
import { Row } from "../layout/Flex";

interface StepBarProps {
  label: string;
  stepCount: number;
  currentIndex: number;
  tone?: Tone;
}

export function StepBar({
  label,
  stepCount,
  currentIndex,
  tone = "primary",
}: StepBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      gap="xs"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentIndex + 1}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= currentIndex ? colors[tone] : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: RADIUS.pill } });
