import { calculateDuty, type CalculationContext } from "../duty/calculateDuty";
import type { CalculationInput } from "../duty/calculationSchemas";
import {
  generateAlternatives,
  TAX_TOLERANCE_RUPIAH,
  type AssessedFigures,
  type AssessmentCause,
} from "./alternatives";

export type { AssessedFigures, AssessmentCause };

/** Returns the first possible cause whose variation of `input` reproduces `assessed`. */
export function compareAssessment(
  input: CalculationInput,
  assessed: AssessedFigures,
  context: CalculationContext,
): AssessmentCause {
  for (const alternative of generateAlternatives(input, assessed, context)) {
    const outcome = calculateDuty(alternative.input, context);
    const isFit =
      outcome.kind === "estimate" &&
      outcome.duty === assessed.duty &&
      Math.abs(outcome.vat + outcome.incomeTax - assessed.taxes) < TAX_TOLERANCE_RUPIAH;
    if (isFit) return alternative.cause;
  }
  return { kind: "unexplained" };
}
