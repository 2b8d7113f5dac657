import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { toCalendarDate, type IsoDate } from "@tiba/core";
import { DateTime } from "luxon";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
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
  return toCalendarDate(DateTime.fromJSDate(date));
}

function buildPickerDates({ value, minDate, maxDate }: DatePickerProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    value: toDeviceDate(value),
    minimumDate: minDate ? toDeviceDate(minDate) : undefined,
    maximumDate: maxDate ? toDeviceDate(maxDate) : undefined,
  };
}

/** Opens the dialog once: the component form reopens it, and resets its date, on every render. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerDates(props),
      onValueChange: (_event, date) => props.onSelect(fromDeviceDate(date)),
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, onSelect, onClose } = props;
  const { t, locale } = useI18n();
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={() => onSelect(selectedDate)} />}
    >
      <SheetBody>
        <DateTimePicker
          {...buildPickerDates({ ...props, value: selectedDate })}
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

export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
