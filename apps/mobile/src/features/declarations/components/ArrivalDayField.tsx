import {
  addCalendarDays,
  formatCompactDate,
  formatWeekdayDate,
  getDeclarationWindow,
  getJakartaDate,
  isArrivalTooFar,
  MAX_DAYS_BEFORE_ARRIVAL,
  type IsoDate,
} from "@tiba/core";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import {
  FieldFrame,
  Notice,
  Pill,
  PillGroup,
  ScrollAnchor,
  useDisclosure,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { translateFieldError } from "../../../i18n/fieldErrors";
import { getPlatformAdapters } from "../../../services/platformAdapters";
import type { DeclarationValues } from "../declarationForm";

/** Names the first day to submit, when `arrivalDate` is after the submission window. */
export function LaterArrivalNotice({ arrivalDate }: { arrivalDate: IsoDate }): ReactElement | null {
  const { t, locale } = useI18n();
  if (!isArrivalTooFar(arrivalDate)) return null;
  const date = formatWeekdayDate(addCalendarDays(arrivalDate, -MAX_DAYS_BEFORE_ARRIVAL), locale);
  return (
    <Notice icon="time-outline" tone="warning" message={t("declarations.submitFrom", { date })} />
  );
}

export function ArrivalDayField(): ReactElement {
  const { t, locale } = useI18n();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<DeclarationValues, "arrivalDate">({ name: "arrivalDate" });
  const { DatePicker } = getPlatformAdapters();
  const picker = useDisclosure();
  const { minDate, maxDate } = getDeclarationWindow(getJakartaDate());
  const dates = Array.from({ length: MAX_DAYS_BEFORE_ARRIVAL + 1 }, (_, dayCount) =>
    addCalendarDays(minDate, dayCount),
  );
  const relativeLabels = [t("declarations.today"), t("declarations.tomorrow")];
  const label = t("filings.arrivalDate");

  return (
    <ScrollAnchor ref={ref}>
      <FieldFrame
        isGroup
        label={label}
        hint={
          dates.includes(value)
            ? t("declarations.arrivalInJakarta", { date: formatWeekdayDate(value, locale) })
            : undefined
        }
        error={translateFieldError(fieldState.error?.message, t)}
      >
        <PillGroup label={label}>
          {dates.map((date, index) => (
            <Pill
              key={date}
              label={relativeLabels[index] ?? formatCompactDate(date, locale)}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          ))}
          <Pill
            icon="calendar-outline"
            label={value > maxDate ? formatCompactDate(value, locale) : t("declarations.laterDate")}
            isSelected={value > maxDate}
            onPress={picker.open}
          />
        </PillGroup>
        <LaterArrivalNotice arrivalDate={value} />
      </FieldFrame>
      {picker.isOpen && (
        <DatePicker
          title={label}
          value={value > maxDate ? value : addCalendarDays(maxDate, 1)}
          minDate={minDate}
          onSelect={(date) => {
            picker.close();
            onChange(date);
          }}
          onClose={picker.close}
        />
      )}
    </ScrollAnchor>
  );
}
