import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import {
  createContext,
  use,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, SPACING } from "../../theme";
import { ButtonRow } from "../controls/Button";

/** Height of the footer, which moves up with the keyboard and so covers the end of the body. */
export const FooterHeightContext = createContext(0);

export interface ScreenFrameProps extends PropsWithChildren {
  /** The screen's main buttons, which stay above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** Owns the bottom inset and the footer of every screen. */
export function ScreenFrame({ footer, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const isInTab = tabBarHeight !== undefined;
  const paddingBottom = isInTab ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, !footer && { paddingBottom }]}>
      <View style={styles.body}>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={[styles.footer, { paddingBottom }]}
        >
          <ButtonRow
            style={styles.buttons}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ButtonRow>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  buttons: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
