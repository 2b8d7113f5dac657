import { SAMPLE_WAYBILLS } from "../../dev/mocks/tracking/sampleWaybills";
import { expect, test } from "../support/fixtures";
import { saveParcel, trackParcel } from "../support/userActions";

test.beforeEach(({ app }) => app.launchApp());

test("acceptance 1: a fresh install has no saved numbers", async ({ app }) => {
  await app.pressButton("tracking.title");

  await expect(app.getText("No saved numbers")).toBeVisible();
});

test("acceptance 2: a known waybill shows its timeline in time order", async ({ app, page }) => {
  await trackParcel(app, " ee 314 159 268 jp");

  await expect(page.getByRole("listitem")).toHaveText([
    /16:42 WIB ·\sPasar Baru ·\s100/,
    /10:05 WIB ·\sPasar Baru ·\s205/,
    /14:20 WIB ·\sPasar Baru ·\s401/,
  ]);
});

test("acceptance 2: Save number adds the waybill to Home", async ({ app }) => {
  await saveParcel(app, SAMPLE_WAYBILLS.assessed);

  await app.getTab("Home").click();

  await expect(app.getRow("EE314159268JP Assessed")).toBeVisible();
});

test("acceptance 3: an unknown waybill shows the empty state", async ({ app }) => {
  await trackParcel(app, "RR135792461CN");

  await expect(app.getText("No shipment found for this number")).toBeVisible();
});

test("a swipe reveals Delete, which removes a saved number", async ({ app }) => {
  await saveParcel(app, SAMPLE_WAYBILLS.assessed);

  await app.swipeLeft(app.getRow("Assessed"));
  await app.getRow("Delete EE314159268JP").click();

  await expect(app.getText("No saved numbers")).toBeVisible();
});

test("a request without an answer offers Retry after 15 s", async ({ app, page }) => {
  await page.route("/tracking/*", () => undefined);

  await trackParcel(app, SAMPLE_WAYBILLS.assessed);

  await expect(app.getButton("common.retry")).toBeVisible({ timeout: 45_000 });
});
