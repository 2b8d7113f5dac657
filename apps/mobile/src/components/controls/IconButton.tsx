import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { LabeledAction } from "../../services/snackbar";
import type { ColorName } from "../../theme";
import { Icon, type IconName } from "../content/Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps extends LabeledAction {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = "primary",
  size = 23,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
