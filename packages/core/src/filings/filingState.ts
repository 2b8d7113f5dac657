import type { FilingResult } from "./submissionSchemas";

/** A declaration or an IMEI registration that has not been sent. */
export interface DraftFiling<Form> {
  state: "draft";
  /** The idempotency key. */
  id: string;
  /** The field values as typed. */
  form: Form;
}

export interface SentFiling<Form, Content> extends FilingResult {
  id: string;
  form: Form;
  /** The validated request body, which every retry sends unchanged. */
  content: Content;
  /** False until the customs service has answered. */
  isConfirmed: boolean;
}

export type Filing<Form, Content> = DraftFiling<Form> | SentFiling<Form, Content>;

function createTransitionError(transitionName: string, { state }: { state: string }): Error {
  return new Error(`Transition is not allowed (transition=${transitionName}, state=${state})`);
}

/** draft → submitted. */
export function markSubmitted<Form, Content>(
  filing: Filing<Form, Content>,
  content: Content,
): SentFiling<Form, Content> {
  if (filing.state !== "draft") throw createTransitionError("markSubmitted", filing);
  return { ...filing, state: "submitted", content, isConfirmed: false, reference: null };
}

/** submitted → the state that the customs service reports. */
export function applyFilingResult<Form, Content>(
  filing: Filing<Form, Content>,
  result: FilingResult,
): SentFiling<Form, Content> {
  if (filing.state !== "submitted") throw createTransitionError("applyFilingResult", filing);
  return {
    ...filing,
    ...result,
    reference: result.reference ?? filing.reference,
    isConfirmed: true,
  };
}

/** submitted → draft, for a record that customs provably lacks. The id stays. */
export function revertToDraft<Form, Content>(filing: Filing<Form, Content>): DraftFiling<Form> {
  if (filing.state !== "submitted") throw createTransitionError("revertToDraft", filing);
  return { state: "draft", id: filing.id, form: filing.form };
}

/** rejected → draft. It needs `newId`, because a replay of the old id returns the rejection. */
export function reopenRejected<Form, Content>(
  filing: Filing<Form, Content>,
  newId: string,
): DraftFiling<Form> {
  if (filing.state !== "rejected") throw createTransitionError("reopenRejected", filing);
  return { state: "draft", id: newId, form: filing.form };
}
