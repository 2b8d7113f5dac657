import Big from "big.js";
import type { DecimalString } from "../money/parseAmount";
import { sumDecimals } from "../money/rounding";

const DEFAULT_INSURANCE_RATE = "0.005";

/** Returns the insurance that customs assumes without a document: 0.5% of goods plus freight. */
export function calculateDefaultInsurance(
  itemValues: DecimalString[],
  freight: DecimalString,
): DecimalString {
  return sumDecimals([...itemValues, freight])
    .times(DEFAULT_INSURANCE_RATE)
    .round(2, Big.roundHalfUp)
    .toFixed();
}
