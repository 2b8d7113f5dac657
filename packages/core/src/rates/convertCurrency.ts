import Big from "big.js";
import type { DecimalString } from "../money/parseAmount";

/** Returns the number of units for which the decree quotes `currency`. */
export function getQuotedUnitCount(currency: string): number {
  return currency === "JPY" ? 100 : 1;
}

export function convertToRupiah(amount: DecimalString, ratePerUnit: number): DecimalString {
  return new Big(amount).times(ratePerUnit).round(2).toFixed();
}

export function convertFromRupiah(amount: DecimalString, ratePerUnit: number): DecimalString {
  return new Big(amount).div(ratePerUnit).round(2).toFixed();
}
