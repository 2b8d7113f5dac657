import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollBody } from "../../../components";
import { SPACING } from "../../../theme";
import { Disclaimer } from "./Disclaimer";

/** Below this window height, in text units, a pinned disclaimer leaves no room above the keyboard. */
const MIN_PINNING_HEIGHT = 620;

/** A scrolling body under a pinned disclaimer. In a short window the disclaimer scrolls with it. */
export function DisclaimedBody({ children }: PropsWithChildren): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= MIN_PINNING_HEIGHT;
  return (
    <>
      {isPinned && (
        <View style={styles.pinned}>
          <Disclaimer />
        </View>
      )}
      <ScrollBody>
        {!isPinned && <Disclaimer />}
        {children}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg, paddingTop: 14 },
});
