import { expect, it } from "vitest";
import { applyFilingResult, markSubmitted, reopenRejected, revertToDraft } from "../filingState";

const draft = { state: "draft", id: "first-id", form: { flightNo: "ga 875" } };
const submitted = markSubmitted(draft, { flightNo: "GA875" });
const accepted = applyFilingResult(submitted, { state: "accepted", reference: "DEMO-1" });
const rejected = applyFilingResult(submitted, {
  state: "rejected",
  reference: null,
  rejectReason: "Unknown flight",
});

it("leaves a submitted record unconfirmed", () => {
  expect(submitted).toMatchObject({ state: "submitted", isConfirmed: false });
});

it("confirms a record with the service's result", () => {
  expect(accepted).toMatchObject({ state: "accepted", reference: "DEMO-1", isConfirmed: true });
});

it("keeps the reference when a later result has none", () => {
  const pending = applyFilingResult(submitted, { state: "submitted", reference: "DEMO-1" });

  expect(applyFilingResult(pending, { state: "registered", reference: null }).reference).toBe(
    "DEMO-1",
  );
});

it("keeps the id when a record reverts to a draft", () => {
  expect(revertToDraft(submitted)).toEqual(draft);
});

it("assigns a new id when a rejected record is reopened", () => {
  expect(reopenRejected(rejected, "second-id")).toEqual({ ...draft, id: "second-id" });
});

it.each([markSubmitted, applyFilingResult, revertToDraft, reopenRejected])(
  "refuses %o on an accepted record",
  (applyTransition) => {
    expect(() => applyTransition(accepted, {})).toThrow("state=accepted");
  },
);
