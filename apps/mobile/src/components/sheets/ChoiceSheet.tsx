import * as Haptics from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";
import { createThemedStyles, RADIUS, SPACING } from "../../theme";
import { Icon } from "../content/Icon";
import { DetailText, ThemedText } from "../content/ThemedText";
import { Touchable } from "../controls/Touchable";
import { SearchInput, type SearchInputProps } from "../fields/SearchInput";
import { Column } from "../layout/Flex";
import { BottomSheet } from "./BottomSheet";

export interface Choice<Value extends string = string> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailingText?: string;
}

export interface ChoiceHandlers<Value extends string = string> {
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

interface ChoiceSheetProps<Value extends string> extends ChoiceHandlers<Value> {
  title: string;
  choices: Choice<Value>[];
  search?: SearchInputProps;
  /** Content between the search field and the choices. */
  header?: ReactNode;
  /** Content after the last choice. */
  listFooter?: ReactNode;
}

export function ChoiceRow({
  choice,
  isSelected,
  onPress,
}: {
  choice: Choice;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {choice.leading}
      <Column isFlexible>
        <ThemedText variant="bodyBold">{choice.title}</ThemedText>
        {choice.subtitle ? <DetailText>{choice.subtitle}</DetailText> : null}
      </Column>
      {isSelected && <Icon name="checkmark-circle" color="primary" />}
      {!isSelected && !choice.trailingText && <Icon name="ellipse-outline" color="inputBorder" />}
      {choice.trailingText ? (
        <ThemedText variant="bodyBold" isTabular>
          {choice.trailingText}
        </ThemedText>
      ) : null}
    </Touchable>
  );
}

/** A single choice. Selecting one also closes the sheet. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  selectedValue,
  search,
  header,
  listFooter,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const styles = useStyles();

  function selectChoice(value: Value): void {
    void Haptics.selectionAsync();
    onClose();
    onSelect(value);
  }

  return (
    <BottomSheet title={title} isTall={search !== undefined} onClose={onClose}>
      <Column gap="sm" style={styles.header}>
        {search && <SearchInput {...search} />}
        {header}
      </Column>
      <FlatList
        data={choices}
        initialNumToRender={11}
        maxToRenderPerBatch={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        keyExtractor={(choice) => choice.value}
        renderItem={({ item }) => (
          <ChoiceRow
            choice={item}
            isSelected={item.value === selectedValue}
            onPress={() => selectChoice(item.value)}
          />
        )}
        ListFooterComponent={
          listFooter ? <View style={styles.listFooter}>{listFooter}</View> : null
        }
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  listFooter: { padding: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 52,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selectedRow: { backgroundColor: tints.primary },
}));
