import {
  formatMoney,
  formatWeekdayDate,
  getJakartaDate,
  parseAmount,
  type Filing,
  type IsoDate,
  type Locale,
} from "@tiba/core";
import type { TFunction } from "i18next";
import type { ToneBadgeProps } from "../../components";
import type { Translator } from "../../i18n";
import type { Tone } from "../../theme";

export type AnyFiling = Filing<unknown, unknown>;
export type DisplayState = AnyFiling["state"] | "unconfirmed";

const STATE_TONES: Record<DisplayState, Tone> = {
  draft: "neutral",
  unconfirmed: "warning",
  submitted: "primary",
  accepted: "success",
  registered: "success",
  rejected: "danger",
};

export function getDisplayState(filing: AnyFiling): DisplayState {
  return filing.state === "submitted" && !filing.isConfirmed ? "unconfirmed" : filing.state;
}

export function getStateBadge(state: DisplayState, t: TFunction): ToneBadgeProps {
  return { label: t(`filings.states.${state}`), tone: STATE_TONES[state] };
}

export function describeArrival(arrivalDate: IsoDate, { t, locale }: Translator): string {
  if (arrivalDate === "") return t("filings.noArrivalDate");
  return t(arrivalDate < getJakartaDate() ? "filings.arrived" : "filings.arrives", {
    date: formatWeekdayDate(arrivalDate, locale),
  });
}

/** Formats a validated or typed `value`. Text that is not a valid amount is returned unchanged. */
export function formatTypedMoney(
  { value, currency }: { value: string | number; currency: string },
  locale: Locale,
): string {
  if (typeof value === "number") return formatMoney(value, currency, locale);
  const amount = parseAmount(value, locale, currency);
  return amount.kind === "valid" ? formatMoney(amount.value, currency, locale) : value;
}
