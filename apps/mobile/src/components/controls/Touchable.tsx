import { createContext, use, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme";

/** Disables every `Touchable` inside it. */
export const PressDisabledContext = createContext(false);

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button role, the minimum touch size and pressed feedback. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  onPress,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={use(PressDisabledContext) || disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.base, style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
