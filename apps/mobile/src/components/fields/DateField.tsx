import { formatWeekdayDate, getJakartaDate, type IsoDate } from "@tiba/core";
import type { ReactElement } from "react";
import { useI18n } from "../../i18n";
import { getPlatformAdapters } from "../../services/platformAdapters";
import { Icon } from "../content/Icon";
import { useDisclosure } from "../sheets/useDisclosure";
import type { FieldFrameProps } from "./FieldFrame";
import { SelectField } from "./SelectField";

interface DateFieldProps extends FieldFrameProps {
  label: string;
  /** Empty while no date is chosen. */
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { locale } = useI18n();
  const { DatePicker } = getPlatformAdapters();
  const picker = useDisclosure();
  const initialDate = value || getJakartaDate();
  return (
    <>
      <SelectField
        {...frameProps}
        leading={<Icon name="calendar-outline" />}
        valueText={value && formatWeekdayDate(value, locale)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={frameProps.label}
          value={minDate && initialDate < minDate ? minDate : initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={(date) => {
            picker.close();
            onChange(date);
          }}
          onClose={picker.close}
        />
      )}
    </>
  );
}
