import { useState, type ComponentType, type ReactElement, type ReactNode } from "react";
import { useFieldArray, useFormContext, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";
import { BottomSheet, Button, ListRow, RowGroup, SheetBody, TextButton } from "../../../components";
import { useI18n } from "../../../i18n";
import { SPACING } from "../../../theme";
import type { DeviceValues } from "../../filings";
import type { DeclarationValues, ItemValues } from "../declarationForm";
import { describeEntry } from "../describeEntry";

interface EntryListProps {
  name: "items" | "devices";
  maxCount: number;
  /** Shown instead of the add button at `maxCount`. */
  limitNotice: ReactNode;
  addLabel: string;
  sheetTitle: string;
  emptyEntry: ItemValues | DeviceValues;
  Fields: ComponentType<{ path: string }>;
}

/**
 * The items or devices of a declaration. The sheet edits the draft itself, so closing it, or a
 * restart, keeps an unfinished entry.
 */
export function EntryList({
  name,
  maxCount,
  limitNotice,
  addLabel,
  sheetTitle,
  emptyEntry,
  Fields,
}: EntryListProps): ReactElement {
  const { t, locale } = useI18n();
  const { control, getValues, trigger } = useFormContext<DeclarationValues>();
  const { append, remove } = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });
  const [editedIndex, setEditedIndex] = useState<number>();
  const entries = getValues(name);

  function addEntry(): void {
    setEditedIndex(entries.length);
    append(
      { ...emptyEntry, currency: entries.at(-1)?.currency ?? emptyEntry.currency },
      { shouldFocus: false },
    );
  }

  function removeEntry(index: number): void {
    setEditedIndex(undefined);
    remove(index);
  }

  async function finishEntry(index: number): Promise<void> {
    if (await trigger(`${name}.${index}`, { shouldFocus: true })) setEditedIndex(undefined);
  }

  function closeEntry(index: number): void {
    const entry = getValues(`${name}.${index}`);
    if (shallow(entry, { ...emptyEntry, currency: entry.currency })) return removeEntry(index);
    setEditedIndex(undefined);
    void trigger(`${name}.${index}`);
  }

  return (
    <>
      <RowGroup>
        {entries.map((entry, index) => (
          <ListRow
            key={index}
            {...describeEntry(entry, { t, locale })}
            badge={errors[name]?.[index] && { label: t("declarations.incomplete"), tone: "danger" }}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {entries.length < maxCount && (
          <View style={styles.addRow}>
            <TextButton icon="add-circle-outline" label={addLabel} onPress={addEntry} />
          </View>
        )}
      </RowGroup>
      {entries.length >= maxCount && limitNotice}
      {editedIndex !== undefined && (
        <BottomSheet
          title={sheetTitle}
          footer={
            <>
              <Button
                isSecondary
                tone="danger"
                label={t("common.remove")}
                onPress={() => removeEntry(editedIndex)}
              />
              <Button label={t("common.done")} onPress={() => finishEntry(editedIndex)} />
            </>
          }
          onClose={() => closeEntry(editedIndex)}
        >
          <SheetBody>
            <Fields path={`${name}.${editedIndex}`} />
          </SheetBody>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addRow: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
});
