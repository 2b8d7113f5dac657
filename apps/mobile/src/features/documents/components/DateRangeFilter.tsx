import { formatDateRange, getJakartaDate } from "@tiba/core";
import { useState, type ReactElement } from "react";
import {
  BottomSheet,
  Button,
  DateField,
  Pill,
  PillGroup,
  SheetBody,
  useDisclosure,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { getRecentRange, type DateRange } from "../dateRange";

const PRESET_DAY_COUNTS = [7, 30, 90, 365];

interface DateRangeFilterProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function DateRangeSheet({
  range,
  onChange,
  onClose,
}: DateRangeFilterProps & { onClose: () => void }): ReactElement {
  const { t } = useI18n();
  const [{ from, to }, setRange] = useState(range);
  const error = to < from ? t("documents.range.reversed") : undefined;

  function applyRange(): void {
    if (error) return;
    onClose();
    onChange({ from, to });
  }

  return (
    <BottomSheet
      title={t("documents.range.title")}
      footer={<Button label={t("documents.range.apply")} onPress={applyRange} />}
      onClose={onClose}
    >
      <SheetBody>
        <PillGroup label={t("documents.range.title")}>
          {PRESET_DAY_COUNTS.map((dayCount) => {
            const preset = getRecentRange(dayCount);
            return (
              <Pill
                key={dayCount}
                label={t("documents.range.preset", { dayCount })}
                isSelected={preset.from === from && preset.to === to}
                onPress={() => setRange(preset)}
              />
            );
          })}
        </PillGroup>
        <DateField
          label={t("documents.range.from")}
          value={from}
          maxDate={getJakartaDate()}
          onChange={(date) => setRange({ from: date, to })}
        />
        <DateField
          label={t("documents.range.to")}
          value={to}
          maxDate={getJakartaDate()}
          error={error}
          onChange={(date) => setRange({ from, to: date })}
        />
      </SheetBody>
    </BottomSheet>
  );
}

export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactElement {
  const { locale } = useI18n();
  const sheet = useDisclosure();
  return (
    <>
      <Pill
        icon="calendar-outline"
        label={formatDateRange(range.from, range.to, locale)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <DateRangeSheet range={range} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
