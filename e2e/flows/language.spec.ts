import { expect, test } from "../support/fixtures";
import { fillCalculator } from "../support/userActions";

test.beforeEach(({ app }) => app.launchApp());

test("acceptance 11: an English device shows English labels", async ({ page }) => {
  await expect(page.getByRole("button")).toContainText([
    "Track Parcel",
    "Duty Calculator",
    "Exchange Rates",
    "Customs Declaration",
    "Register IMEI",
    "Document Status",
    "Contact",
  ]);
});

test.describe("on an Indonesian device", () => {
  test.use({ locale: "id-ID" });

  test("amounts are read and formatted in the Indonesian style", async ({ app }) => {
    await fillCalculator(app, "sepatu", "1.000");

    await app.pressButton("calculator.calculate");

    await expect(app.getText("Rp 16.160.000")).toBeVisible();
  });
});
