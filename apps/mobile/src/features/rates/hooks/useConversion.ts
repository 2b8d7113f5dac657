import {
  convertFromRupiah,
  convertToRupiah,
  findAmountError,
  formatAmount,
  getQuotedUnitCount,
  parseAmount,
  type DecimalString,
  type ExchangeRate,
} from "@tiba/core";
import { useState } from "react";
import { describeAmbiguousAmount } from "../../../components";
import { useI18n } from "../../../i18n";
import { translateFieldError } from "../../../i18n/fieldErrors";

export interface ConversionField {
  currency: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

interface Conversion {
  foreignField: ConversionField;
  rupiahField: ConversionField;
  /** Undefined while the edited field is empty or invalid. */
  foreignAmount?: DecimalString;
}

/** Two linked amount fields: the one edited last keeps its text, and the other follows it. */
export function useConversion({ currency, ratePerUnit }: ExchangeRate): Conversion {
  const { t, locale } = useI18n();
  const [source, setSource] = useState({ currency, text: String(getQuotedUnitCount(currency)) });
  const parsedAmount = parseAmount(source.text, locale, source.currency);
  const sourceAmount = parsedAmount.kind === "valid" ? parsedAmount.value : undefined;
  const convertAmount = source.currency === currency ? convertToRupiah : convertFromRupiah;
  const convertedAmount = sourceAmount && convertAmount(sourceAmount, ratePerUnit);

  function buildField(fieldCurrency: string): ConversionField {
    const field = {
      currency: fieldCurrency,
      onChangeText: (text: string) => setSource({ currency: fieldCurrency, text }),
    };
    if (fieldCurrency !== source.currency)
      return { ...field, value: convertedAmount ? formatAmount(convertedAmount, locale) : "" };
    const errorCode = findAmountError({ ...source, locale, isOptional: true });
    return {
      ...field,
      value: source.text,
      error:
        describeAmbiguousAmount(source.text, { t, locale }) ?? translateFieldError(errorCode, t),
    };
  }

  return {
    foreignField: buildField(currency),
    rupiahField: buildField("IDR"),
    foreignAmount: source.currency === currency ? sourceAmount : convertedAmount,
  };
}
