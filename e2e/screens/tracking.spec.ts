import { SAMPLE_WAYBILLS } from "../../dev/mocks/tracking/sampleWaybills";
import { captureScreen } from "../support/captureScreen";
import { stubProblem, test } from "../support/fixtures";
import { saveParcel, trackParcel } from "../support/userActions";

const TEXT_KEYS_BY_SCENARIO = {
  refusal: "errors.refused.title",
  timeout: "errors.timeout.title",
  notFound: "tracking.notFound.title",
};

test.beforeEach(({ app }) => app.launchApp());

test("Home and Track Parcel on a fresh install", async ({ app }) => {
  await captureScreen(app, "home-empty");
  await app.setOffline(true);
  await app.getField("tracking.waybillLabel").press("Enter");
  await captureScreen(app, "home-offline-field-error");
  await app.setOffline(false);
  await app.getTab("Track").click();
  await captureScreen(app, "track-empty");
  await app.fillFields({ "tracking.waybillLabel": "RR246813577CN" });
  await captureScreen(app, "track-typo-hint");
  await trackParcel(app, "RR24/68");
  await captureScreen(app, "track-field-error");
});

test("saved numbers", async ({ app }) => {
  await saveParcel(app, SAMPLE_WAYBILLS.inReview);
  await saveParcel(app, SAMPLE_WAYBILLS.releasedExempt, "Textbooks");
  await saveParcel(app, SAMPLE_WAYBILLS.documentsRequested, "Keyboard");
  await saveParcel(app, SAMPLE_WAYBILLS.assessed, "Running shoes");
  await app.launchApp();
  await captureScreen(app, "home-parcels");
  await app.getTab("Track").click();
  await app.swipeLeft(app.getRow("Keyboard"));
  await captureScreen(app, "track-saved-swipe");
  await app.getRow(app.t("common.deleteNamed", { name: "Keyboard" })).click();
  await app.fillFields({ "tracking.waybillLabel": SAMPLE_WAYBILLS.assessed });
  await captureScreen(app, "track-undo-duplicate");
  await app.launchApp();
  await app.setOffline(true);
  await app.getRow("Running shoes").click();
  await captureScreen(app, "result-offline-cached");
  await app.pressButton("common.rename");
  await captureScreen(app, "result-rename");
});

for (const [scenario, waybill] of Object.entries({
  ...SAMPLE_WAYBILLS,
  notFound: "RR135792461CN",
})) {
  test(`Tracking Result: ${scenario}`, async ({ app }) => {
    await trackParcel(app, waybill);
    await app.waitForText(TEXT_KEYS_BY_SCENARIO[scenario] ?? "tracking.timeline");
    await captureScreen(app, `result-${scenario}`);
  });
}

test("Tracking Result while loading", async ({ app, page }) => {
  await page.route("/tracking/*", () => undefined);
  await trackParcel(app, SAMPLE_WAYBILLS.assessed);
  await captureScreen(app, "result-loading");
});

test("Tracking Result when the service is not connected", async ({ app, page }) => {
  await stubProblem(page, "/tracking/*", "service-not-configured");
  await trackParcel(app, SAMPLE_WAYBILLS.assessed);
  await app.waitForText("errors.notConfigured.title");
  await captureScreen(app, "result-not-connected");
});

test("Tracking Result from links", async ({ app, page }) => {
  await page.goto(`/track/${SAMPLE_WAYBILLS.inReview}`);
  await app.pressRow("parcelStatuses.205.title");
  await captureScreen(app, "result-official-wording");
  await page.goto("/track/abc");
  await app.waitForText("tracking.invalidLink");
  await captureScreen(app, "result-invalid-link");
});

test("scanner", async ({ app, page }) => {
  await app.pressButton("tracking.scanTitle");
  await captureScreen(app, "scanner-permission");
  for (const response of ["denied", "granted"]) {
    await page.evaluate((value) => localStorage.setItem("cameraResponse", value), response);
    await app.pressButton("common.continue");
    await captureScreen(app, `scanner-${response}`);
  }
});

test("scanner with a blocked permission", async ({ app, page }) => {
  await page.evaluate(() => localStorage.setItem("cameraResponse", "blocked"));
  await app.pressButton("tracking.scanTitle");
  await app.pressButton("common.continue");
  await captureScreen(app, "scanner-blocked");
});
