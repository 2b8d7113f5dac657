import { BottomSheet, Button, SheetBody } from "@tiba/mobile/src/components";
import { useI18n } from "@tiba/mobile/src/i18n";
import type { DatePickerProps } from "@tiba/mobile/src/services/platformAdapters";
import { useState, type ReactElement } from "react";

export function BrowserDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const { t } = useI18n();
  const [date, setDate] = useState(value);
  return (
    <BottomSheet
      title={title}
      footer={<Button label={t("common.done")} onPress={() => onSelect(date || value)} />}
      onClose={onClose}
    >
      <SheetBody>
        <input
          type="date"
          aria-label={title}
          value={date}
          min={minDate}
          max={maxDate}
          onChange={(event) => setDate(event.target.value)}
          style={{ padding: 14, fontSize: 16 }}
        />
      </SheetBody>
    </BottomSheet>
  );
}
