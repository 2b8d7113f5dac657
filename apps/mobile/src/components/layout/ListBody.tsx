import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, type FlatListProps, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SPACING } from "../../theme";
import { Column } from "./Flex";
import { useScrollProps, type RefreshableProps } from "./useScrollProps";

interface ListBodyProps<Item> extends Omit<FlatListProps<Item>, "onRefresh">, RefreshableProps {
  /** Content above the rows, which scrolls with them. */
  header: ReactNode;
}

/** Keeps the first results under a focused search field visible. */
const RESULT_CLEARANCE = 160;

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView bottomOffset={RESULT_CLEARANCE} {...props} />;
}

/** A screen body that is a virtualised list. */
export function ListBody<Item>({
  header,
  onRefresh,
  ...listProps
}: ListBodyProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
      }
      {...useScrollProps(onRefresh)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
