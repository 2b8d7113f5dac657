import DateTimePicker from "@react-native-community/datetimepicker";
import { toIsoDate, type IsoDate } from "@tiba/core";
import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { BottomSheet, Button, SheetBody } from "../components";
import { useI18n } from "../i18n";
import type { DatePickerProps } from "../services/platformAdapters";
import { useTheme } from "../theme";

// The native pickers work in the device's zone, so both conversions use it and never UTC.
function toDeviceDate(date: IsoDate): Date {
  return DateTime.fromISO(date).toJSDate();
}

function fromDeviceDate(date: Date): IsoDate {
  return toIsoDate(DateTime.fromJSDate(date));
}

/** The system dialog on Android, and the inline calendar in a sheet on iOS. */
export function DatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const { t, locale } = useI18n();
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = {
    value: toDeviceDate(selectedDate),
    minimumDate: minDate ? toDeviceDate(minDate) : undefined,
    maximumDate: maxDate ? toDeviceDate(maxDate) : undefined,
  };

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, date) => onSelect(fromDeviceDate(date))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={() => onSelect(selectedDate)} />}
    >
      <SheetBody>
        <DateTimePicker
          {...pickerProps}
          display="inline"
          locale={locale}
          themeVariant={theme.scheme}
          accentColor={theme.colors.primary}
          onValueChange={(_event, date) => setSelectedDate(fromDeviceDate(date))}
        />
      </SheetBody>
    </BottomSheet>
  );
}
