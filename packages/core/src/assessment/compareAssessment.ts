import { calculateDuty, type CalculationContext, type DutyOutcome } from "../duty/calculateDuty";
import type { CalculationInput } from "../duty/calculationSchemas";
import {
  generateAlternatives,
  TAX_TOLERANCE_RUPIAH,
  type AssessedFigures,
  type AssessmentCause,
} from "./alternatives";

export type { AssessedFigures, AssessmentCause };

function isMatch(outcome: DutyOutcome, { duty, taxes }: AssessedFigures): boolean {
  return (
    outcome.kind === "estimate" &&
    outcome.duty === duty &&
    Math.abs(outcome.vat + outcome.incomeTax - taxes) < TAX_TOLERANCE_RUPIAH
  );
}

/** Returns the first possible cause whose variation of `input` reproduces `assessed`. */
export function compareAssessment(
  input: CalculationInput,
  assessed: AssessedFigures,
  context: CalculationContext,
): AssessmentCause {
  for (const { cause, input: alternativeInput } of generateAlternatives(input, assessed, context)) {
    if (isMatch(calculateDuty(alternativeInput, context), assessed)) return cause;
    if (
      assessed.rates &&
      isMatch(calculateDuty(alternativeInput, { ...context, rates: assessed.rates }), assessed)
    ) {
      return cause.kind === "rounding" ? { kind: "exchangeRate" } : cause;
    }
  }
  return { kind: "unexplained" };
}
