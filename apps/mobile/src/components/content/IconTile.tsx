import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, useTheme, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";

export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconTileProps extends IconAppearance {
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 40, isRound }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tints[tone];
  const borderRadius = isRound ? RADIUS.pill : RADIUS.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
