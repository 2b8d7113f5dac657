import { SAMPLE_WAYBILLS } from "../../dev/mocks/tracking/sampleWaybills";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { fillCalculator, saveParcel } from "../support/userActions";

test.beforeEach(({ app }) => app.launchApp());

async function openAttachScreen(app) {
  await fillCalculator(app, "sneakers");
  await app.pressButton("calculator.calculate");
  await app.pressRow("attachment.title");
}

test("attaching without saved parcels", async ({ app }) => {
  await openAttachScreen(app);
  await captureScreen(app, "attach-empty");
});

test("attaching and comparing", async ({ app }) => {
  await saveParcel(app, SAMPLE_WAYBILLS.inReview, "Sandals");
  await saveParcel(app, SAMPLE_WAYBILLS.assessed, "Running shoes");
  await app.launchApp();
  await app.getRow("Sandals").click();
  await app.pressButton("attachment.attachEstimate");
  await captureScreen(app, "attach-no-estimates");
  await app.pressButton("estimate.noSaved.action");
  await openAttachScreen(app);
  await captureScreen(app, "attach-parcels");
  await app.getRow("Sandals").click();
  await captureScreen(app, "attach-expected-cost");
  await app.launchApp();
  await openAttachScreen(app);
  await app.getRow("Running shoes").click();
  await app.waitForText("attachment.attached");
  await app.launchApp();
  await app.getRow("Running shoes").click();
  await captureScreen(app, "attach-assessed");
  await app.pressButton("comparison.open");
  await captureScreen(app, "attach-comparison");
});

test("payment request check", async ({ app }) => {
  const requestsByVerdict = {
    doNotPay: [SAMPLE_WAYBILLS.assessed, "900000", "personalAccount"],
    cannotTell: [SAMPLE_WAYBILLS.corrected, "900000", "billingCode"],
    noBill: [SAMPLE_WAYBILLS.inReview, "900000", "billingCode"],
    aboveAssessment: [SAMPLE_WAYBILLS.assessed, "1250000", "carrierInvoice"],
    belowAssessment: [SAMPLE_WAYBILLS.assessed, "500000", "carrierInvoice"],
    equalsAssessment: [SAMPLE_WAYBILLS.assessed, "900000", "carrierInvoice"],
  };
  await app.pressButton("contact.title");
  await app.pressRow("paymentCheck.title");
  await app.pressButton("paymentCheck.submit");
  await captureScreen(app, "payment-form-errors");
  for (const [verdict, [waybill, amount, method]] of Object.entries(requestsByVerdict)) {
    await app.fillFields({ "tracking.waybillLabel": waybill, "paymentCheck.amount": amount });
    await app.getOption(app.t(`paymentCheck.methods.${method}.title`)).click();
    await app.pressButton("paymentCheck.submit");
    await app.waitForText(`paymentCheck.verdicts.${verdict}.message`);
    await captureScreen(app, `payment-${verdict}`);
    await app.pressButton("common.close");
  }
});
