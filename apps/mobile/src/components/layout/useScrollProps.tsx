import { useState } from "react";
import { RefreshControl, StyleSheet, type ScrollViewProps } from "react-native";
import { SPACING, useTheme } from "../../theme";

export interface RefreshableProps {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** Returns the props that every scrolling screen body shares. */
export function useScrollProps(onRefresh: RefreshableProps["onRefresh"]): ScrollViewProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: styles.content,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: SPACING.xxl },
});
