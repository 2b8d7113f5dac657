import { describe, expect, it } from "vitest";
import { getAssessment } from "../assessment";
import { getClearanceProgress } from "../clearanceProgress";

/** Builds one event a day from 1 January, each from a status code or from event fields. */
function buildEvents(...entries) {
  return entries.map((entry, index) => ({
    at: `2027-01-0${index + 1}T03:00:00Z`,
    ...(typeof entry === "string" ? { statusCode: entry } : entry),
  }));
}

const ASSESSMENT_EVENT = { statusCode: "401", dutyAssessed: 500_000, taxAssessed: 400_000 };

describe("getClearanceProgress", () => {
  it.each([
    ["100", "received", "customs"],
    ["305", "review", "recipient"],
    ["307", "review", "carrier"],
    ["401", "payment", "recipient"],
    ["408", "released", "none"],
    ["304", "stopped", "recipient"],
    ["919", "stopped", "none"],
  ])("maps %s to stage %s and actor %s", (code, clearanceStage, nextActor) => {
    expect(getClearanceProgress(buildEvents(code)).status).toMatchObject({
      clearanceStage,
      nextActor,
    });
  });

  it.each(["777", "constructor"])("implies no status for the undocumented code %s", (code) => {
    expect(getClearanceProgress(buildEvents("100", code)).status).toBeUndefined();
  });

  it("keeps the release as the status after the carrier's consolidated bill", () => {
    expect(getClearanceProgress(buildEvents("401", "408", "303", "405")).status.code).toBe("408");
  });

  it("reports a correction after release without moving back a stage", () => {
    expect(getClearanceProgress(buildEvents("408", "310")).status).toMatchObject({
      code: "310",
      clearanceStage: "released",
    });
  });

  it("dates the wait from the first of the next actor's consecutive events", () => {
    expect(getClearanceProgress(buildEvents("305", "211", "205")).waitingSince).toBe(
      "2027-01-02T03:00:00Z",
    );
  });
});

describe("getAssessment", () => {
  it("returns notAssessed without an assessment event", () => {
    expect(getAssessment(buildEvents("100", "205"))).toEqual({ kind: "notAssessed" });
  });

  it("replaces an assessment with a later one", () => {
    const events = buildEvents(ASSESSMENT_EVENT, { ...ASSESSMENT_EVENT, dutyAssessed: 100_000 });

    expect(getAssessment(events)).toMatchObject({ total: 500_000, previousTotal: 900_000 });
  });

  it.each(["403", "413"])("replaces an assessment with Rp 0 after exemption %s", (code) => {
    expect(getAssessment(buildEvents(ASSESSMENT_EVENT, code))).toMatchObject({
      total: 0,
      isExempt: true,
    });
  });

  it.each([
    ["after", true, [ASSESSMENT_EVENT, "405"]],
    ["before", false, ["405", ASSESSMENT_EVENT]],
  ])("with a payment %s the assessment, sets isPaid to %s", (_order, isPaid, entries) => {
    expect(getAssessment(buildEvents(...entries)).isPaid).toBe(isPaid);
  });

  it("cancels an assessment after 407", () => {
    expect(getAssessment(buildEvents(ASSESSMENT_EVENT, "407"))).toEqual({ kind: "cancelled" });
  });

  it.each(["402", "310", "501", "502", "503", "914", "915"])(
    "returns an unknown amount after %s",
    (code) => {
      expect(getAssessment(buildEvents(ASSESSMENT_EVENT, code)).kind).toBe("unknown");
    },
  );

  it("returns an unknown amount for an assessment without figures", () => {
    expect(getAssessment(buildEvents("401"))).toEqual({ kind: "unknown", reason: "unpublished" });
  });

  it("ignores the amounts of a billing event", () => {
    const events = buildEvents(ASSESSMENT_EVENT, { statusCode: "303", dutyAssessed: 48_000_000 });

    expect(getAssessment(events).total).toBe(900_000);
  });
});
