import { useIsFocused } from "@react-navigation/native";
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "../../i18n";
import { createThemedStyles, FIXED_COLORS, RADIUS, SPACING } from "../../theme";
import { ThemedText } from "../content/ThemedText";
import { ButtonRow } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { DeferredMount } from "../layout/DeferredMount";
import { Row } from "../layout/Flex";

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 90;
const SLIDE_TIMING = { duration: 200 };

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
  /** Keeps the full height, so that the sheet does not resize while a search filters it. */
  isTall?: boolean;
  onClose: () => void;
}

/** Opens when it is mounted. A sheet over a sheet must be its descendant, or iOS does not present it. */
export function BottomSheet({
  title,
  footer,
  isTall,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : offset.set(withTiming(0, SLIDE_TIMING)),
    );

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.xxxl }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isTall && styles.tallSheet,
              { paddingBottom: insets.bottom },
              offsetStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row isSpread style={styles.header}>
                  <ThemedText role="heading" variant="heading">
                    {title}
                  </ThemedText>
                  <IconButton
                    icon="close"
                    color="text"
                    label={t("common.close")}
                    onPress={onClose}
                  />
                </Row>
              </View>
            </GestureDetector>
            {isTall ? <DeferredMount>{children}</DeferredMount> : children}
            {footer ? <ButtonRow style={styles.footer}>{footer}</ButtonRow> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.backdrop },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SPACING.xxl,
    borderTopRightRadius: SPACING.xxl,
    backgroundColor: colors.surface,
  },
  tallSheet: { flexBasis: 720 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: 6, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
}));
