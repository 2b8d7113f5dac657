import { SAMPLE_FLIGHTS } from "../../dev/mocks/filings/sampleFilings";
import { captureScreen } from "../support/captureScreen";
import { createUnusedImei, stubProblem, test } from "../support/fixtures";
import {
  addDeclaredItem,
  answerGoodsQuestions,
  completeDeclaration,
  continueToStep,
  fillDevice,
  fillRegistration,
  fillTravellerStep,
} from "../support/userActions";

test.beforeEach(({ app }) => app.launchApp());

test("declaration wizard", async ({ app, page }) => {
  await app.pressButton("declarations.title");
  await captureScreen(app, "declarations-empty");
  await app.pressButton("declarations.new");
  await app.pressButton("common.continue");
  await captureScreen(app, "wizard-1-errors");
  await app.pressRow("declarations.nationality");
  await captureScreen(app, "wizard-1-nationality");
  await app.pressButton("common.close");
  await fillTravellerStep(app);
  await app.getOption(app.t("declarations.laterDate")).click();
  await app.pressButton("common.done");
  await captureScreen(app, "wizard-1-later-arrival");
  await app.getOption(app.t("declarations.tomorrow")).click();
  await continueToStep(app, "family");
  await app.getButton("declarations.addFamilyMember").dblclick();
  await captureScreen(app, "wizard-2-family");
  await continueToStep(app, "goods");
  await addDeclaredItem(app, "Leather handbag", "320");
  await app.pressButton("declarations.addItem");
  await app.fillFields({ "declarations.description": "Headphones" });
  await captureScreen(app, "wizard-3-item-sheet");
  await app.pressButton("common.close");
  await app.pressButton("common.continue");
  await captureScreen(app, "wizard-3-errors");
  await app.getRow("Headphones").click();
  await app.fillFields({ "declarations.unitValue": "129.5" });
  await app.pressButton("common.done");
  await answerGoodsQuestions(app);
  await page
    .getByRole("radio", { name: app.t("common.yes"), exact: true })
    .first()
    .click();
  await captureScreen(app, "wizard-3-goods");
  await continueToStep(app, "devices");
  await app.pressButton("declarations.addDevice");
  await fillDevice(app, "351234567890124");
  await captureScreen(app, "wizard-4-device-sheet");
  await app.pressButton("common.done");
  await captureScreen(app, "wizard-4-devices");
  await continueToStep(app, "review");
  await captureScreen(app, "wizard-5-review");
  await page.getByRole("checkbox").click();
  await app.setOffline(true);
  await app.pressButton("filings.submit");
  await app.waitForText("filings.offline.title");
  await captureScreen(app, "wizard-5-offline");
  await app.setOffline(false);
  await app.pressButton("filings.submit");
  await app.waitForText("filings.qrCodeHint");
  await captureScreen(app, "declaration-accepted");
});

test("declaration states", async ({ app }) => {
  const scenarios = {
    rejected: { flightNumber: SAMPLE_FLIGHTS.rejected },
    unconfirmed: { flightNumber: SAMPLE_FLIGHTS.firstResponseLost },
    submitted: { hasItem: false },
  };
  await app.pressButton("declarations.title");
  for (const [state, options] of Object.entries(scenarios)) {
    await completeDeclaration(app, options);
    await app.pressButton("filings.submit");
    await app.waitForText(`filings.states.${state}`);
    await captureScreen(app, `declaration-${state}`);
    await app.pressButton("common.goBack");
  }
  await app.pressButton("declarations.new");
  await fillTravellerStep(app, "SQ956");
  await app.pressButton("common.goBack");
  await captureScreen(app, "declarations-list");
  await app.getRow("SQ 956").click();
  await captureScreen(app, "declaration-draft");
});

test("IMEI registration", async ({ app }) => {
  const imei = createUnusedImei();
  await app.pressButton("imei.title");
  await fillRegistration(app, "35 123456 789012 5");
  await app.pressButton("filings.submit");
  await captureScreen(app, "imei-form-invalid");
  await fillDevice(app, imei);
  await app.pressButton("filings.submit");
  await app.waitForText("filings.qrCodeHint");
  await captureScreen(app, "imei-submitted");
  await app.pressButton("common.refresh");
  await app.waitForText("imei.registeredNote");
  await captureScreen(app, "imei-registered");
  await app.pressRow("imei.registerAnother");
  await fillDevice(app, imei);
  await app.pressButton("filings.submit");
  await app.waitForText("filings.rejectedTitle");
  await captureScreen(app, "imei-rejected");
  await app.pressButton("common.goBack");
  await app.pressButton("imei.title");
  await captureScreen(app, "imei-list");
});

test("IMEI registration when the service is not connected", async ({ app, page }) => {
  await stubProblem(page, "/imei", "service-not-configured");
  await app.pressButton("imei.title");
  await fillRegistration(app, "351234567890124");
  await app.pressButton("filings.submit");
  await app.waitForText("errors.notConfigured.title");
  await captureScreen(app, "imei-not-connected");
  await app.pressButton("common.goBack");
  await app.pressButton("imei.title");
  await app.pressRow("filings.states.draft");
  await captureScreen(app, "imei-draft");
  await app.pressButton("common.delete");
  await app.waitForText("imei.empty.title");
  await captureScreen(app, "imei-list-empty");
});
