import Big from "big.js";

const ROUNDING_UNIT_RUPIAH = 1000;

/** A Big constructor whose division returns the exact ceiling of the quotient. */
const CeilingBig = Big();
CeilingBig.DP = 0;
CeilingBig.RM = Big.roundUp;

/** Returns `numerator / denominator` rounded up to a multiple of Rp 1,000. */
export function roundUpToThousand(numerator: Big, denominator: Big = new Big(1)): number {
  return new CeilingBig(numerator)
    .div(denominator.times(ROUNDING_UNIT_RUPIAH))
    .times(ROUNDING_UNIT_RUPIAH)
    .toNumber();
}

export function sumDecimals(values: Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}
