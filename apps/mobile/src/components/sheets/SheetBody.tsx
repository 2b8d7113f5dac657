import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type HostInstance } from "react-native";
import { SPACING } from "../../theme";
import { FieldFocusContext } from "../fields/TextField";

/** Leaves the focused field's label visible. */
const LABEL_CLEARANCE = 32;

export function SheetBody({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);

  // The keyboard shrinks the sheet, which can move the focused field out of view.
  function scrollToFocusedField(): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - LABEL_CLEARANCE }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldFocusContext value={(field) => (focusedFieldRef.current = field)}>
          {children}
        </FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
