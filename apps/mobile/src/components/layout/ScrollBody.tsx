import { use, useCallback, useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { SPACING } from "../../theme";
import { FooterHeightContext } from "./ScreenFrame";
import { ScrollToViewContext } from "./ScrollAnchor";
import { useScrollProps, type RefreshableProps } from "./useScrollProps";

/** Keeps the error line under the focused field visible. */
const FIELD_CLEARANCE = 56;

/** A screen body that scrolls, and keeps the focused field above the keyboard and the footer. */
export function ScrollBody({
  onRefresh,
  children,
}: PropsWithChildren<RefreshableProps>): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={use(FooterHeightContext) + FIELD_CLEARANCE}
      keyboardDismissMode="interactive"
      {...useScrollProps(onRefresh)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
