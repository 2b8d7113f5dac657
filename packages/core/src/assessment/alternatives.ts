import Big from "big.js";
import { calculateDuty, type CalculationContext } from "../duty/calculateDuty";
import type { CalculationInput } from "../duty/calculationSchemas";
import { calculateDefaultInsurance } from "../duty/defaultInsurance";
import { listEffectiveRules } from "../duty/tariffRule";
import { sumDecimals } from "../money/rounding";
import type { ExchangeRate } from "../rates/exchangeRate";

/** The estimate rounds VAT and income tax up to Rp 1,000 each; an assessment does not. */
export const TAX_TOLERANCE_RUPIAH = 2000;
const MAX_SEARCHED_VALUE_CENTS = 1_000_000;

export interface AssessedFigures {
  duty: number;
  taxes: number;
  /** The customs value on the service's record. */
  customsValueUsd?: number;
  /** The rates of the assessment's week, when they are known. */
  rates?: ExchangeRate[];
}

export type AssessmentCause =
  | { kind: "rounding" | "exchangeRate" | "insurance" | "unexplained" }
  | { kind: "currency"; currency: string }
  | { kind: "category"; dutyRate: number }
  | { kind: "value"; customsValueUsd: number; isFromService: boolean };

/** A variation of the estimate's input, and the cause that it would demonstrate. */
interface Alternative {
  cause: AssessmentCause;
  input: CalculationInput;
}

/** Moves all items, or all items of one category, to each category in turn. */
function listCategoryAlternatives(
  input: CalculationInput,
  context: CalculationContext,
): Alternative[] {
  const usedCategories = [...new Set(input.items.map((item) => item.category))];
  const movedCategoryLists =
    usedCategories.length > 1
      ? [usedCategories, ...usedCategories.map((category) => [category])]
      : [usedCategories];
  return movedCategoryLists.flatMap((movedCategories) =>
    listEffectiveRules(context.tariffRules, context.calculationDate).map(
      ({ category, dutyRate }) => ({
        cause: { kind: "category" as const, dutyRate },
        input: {
          ...input,
          items: input.items.map((item) =>
            movedCategories.includes(item.category) ? { ...item, category } : item,
          ),
        },
      }),
    ),
  );
}

/** Scales goods, freight and insurance together so that they sum to `customsValueUsd`. */
function revalueInput(input: CalculationInput, customsValueUsd: number): CalculationInput {
  const cifValue = sumDecimals([
    ...input.items.map((item) => item.value),
    input.freight,
    input.insurance,
  ]);
  const scaleAmount = (amount: string): string =>
    new Big(amount).times(customsValueUsd).div(cifValue).round(18, Big.roundDown).toFixed();
  return {
    currency: "USD",
    items: input.items.map((item) => ({ ...item, value: scaleAmount(item.value) })),
    freight: scaleAmount(input.freight),
    insurance: scaleAmount(input.insurance),
  };
}

/** Finds, by binary search, the lowest customs value in USD whose levies reach `assessed`. */
function solveCustomsValue(
  input: CalculationInput,
  assessed: AssessedFigures,
  context: CalculationContext,
): number {
  let lowCents = 1;
  let highCents = MAX_SEARCHED_VALUE_CENTS;
  while (lowCents < highCents) {
    const middleCents = Math.floor((lowCents + highCents) / 2);
    const outcome = calculateDuty(revalueInput(input, middleCents / 100), context);
    const isTooLow =
      outcome.kind === "estimate" &&
      (outcome.duty < assessed.duty ||
        outcome.vat + outcome.incomeTax <= assessed.taxes - TAX_TOLERANCE_RUPIAH);
    if (isTooLow) lowCents = middleCents + 1;
    else highCents = middleCents;
  }
  return lowCents / 100;
}

/** Yields the alternatives in order of precedence, computing each only when it is reached. */
export function* generateAlternatives(
  input: CalculationInput,
  assessed: AssessedFigures,
  context: CalculationContext,
): Generator<Alternative> {
  yield { cause: { kind: "rounding" }, input };

  const insurance = calculateDefaultInsurance(
    input.items.map((item) => item.value),
    input.freight,
  );
  yield { cause: { kind: "insurance" }, input: { ...input, insurance } };
  yield {
    cause: { kind: "currency", currency: input.currency },
    input: { ...input, currency: "USD" },
  };
  yield* listCategoryAlternatives(input, context);

  const buildValueAlternative = (customsValueUsd: number, isFromService: boolean): Alternative => ({
    cause: { kind: "value", customsValueUsd, isFromService },
    input: revalueInput(input, customsValueUsd),
  });
  if (assessed.customsValueUsd) yield buildValueAlternative(assessed.customsValueUsd, true);
  // Every value near 0 fits an exemption, so a value explains nothing there.
  else if (assessed.duty + assessed.taxes > 0)
    yield buildValueAlternative(solveCustomsValue(input, assessed, context), false);
}
