import { SAMPLE_WAYBILLS } from "../../dev/mocks/tracking/sampleWaybills";
import { expect, test } from "../support/fixtures";
import { fillCalculator, saveParcel } from "../support/userActions";

test("acceptance 4: the example tariff gives the specified figures from the cache", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await fillCalculator(app, "example");
  await app.setOffline(true);

  await app.pressButton("calculator.calculate");

  await expect(page.locator("body")).toContainText(
    [
      "Customs valueRp 1,760,000",
      "Import duty 7.5%Rp 132,000",
      "VAT 11%Rp 209,000",
      "Income tax 10%Rp 190,000",
    ].join(""),
  );
  await expect(app.getText("A simulation, not binding")).toBeInViewport();
});

test("acceptance 5: the calculator is disabled offline without cached rates", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await app.launchApp();

  await app.getTab("Calculator").click();

  await expect(app.getText("Connect once to get started")).toBeVisible();
  await expect(app.getButton("calculator.calculate")).toHaveCount(0);
});

test("an attached estimate explains the higher assessment", async ({ app }) => {
  await app.launchApp();
  await saveParcel(app, SAMPLE_WAYBILLS.assessed);
  await fillCalculator(app, "sneakers");
  await app.pressButton("calculator.calculate");
  await app.pressRow("attachment.title");
  await app.getRow(SAMPLE_WAYBILLS.assessed).click();

  await app.pressButton("comparison.open");

  await expect(app.getText("It may be valued at about USD 125 with freight")).toBeVisible();
});
