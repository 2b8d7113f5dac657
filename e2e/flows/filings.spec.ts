import decodeQrCode from "jsqr";
import { PNG } from "pngjs";
import { SAMPLE_FLIGHTS } from "../../dev/mocks/filings/sampleFilings";
import { createUnusedImei, expect, test } from "../support/fixtures";
import { completeDeclaration, fillRegistration } from "../support/userActions";

test.beforeEach(({ app }) => app.launchApp());

test.describe("Register IMEI", () => {
  test.beforeEach(({ app }) => app.pressButton("imei.title"));

  test("acceptance 6: a wrong check digit blocks Submit", async ({ app }) => {
    await fillRegistration(app, "351234567890125");

    await app.pressButton("filings.submit");

    await expect(app.getText("Invalid IMEI")).toBeInViewport();
  });

  test("a submitted device is registered after Refresh", async ({ app }) => {
    await fillRegistration(app, createUnusedImei());
    await app.pressButton("filings.submit");

    await app.pressButton("common.refresh");

    await expect(app.getText(/^Registered$/)).toBeVisible();
  });
});

test.describe("Customs Declaration", () => {
  test.beforeEach(({ app }) => app.pressButton("declarations.title"));

  test("acceptance 7: the QR code of an accepted declaration holds its reference", async ({
    app,
    page,
  }) => {
    await completeDeclaration(app);
    const pendingResponse = page.waitForResponse("/declarations");

    await app.pressButton("filings.submit");

    const { reference } = await (await pendingResponse).json();
    const { data, width, height } = PNG.sync.read(
      await page.getByRole("img", { name: "QR code" }).screenshot(),
    );
    expect(decodeQrCode(new Uint8ClampedArray(data), width, height).data).toBe(reference);
  });

  test("acceptance 7: an accepted declaration cannot be deleted", async ({ app }) => {
    await completeDeclaration(app);
    await app.pressButton("filings.submit");
    await app.waitForText("filings.qrCodeHint");

    await app.pressButton("common.goBack");

    await expect(app.getRow("Accepted")).toBeVisible();
    await expect(app.getRow("Delete")).toHaveCount(0);
  });

  test("acceptance 8: an offline Submit keeps the draft", async ({ app }) => {
    await completeDeclaration(app);
    await app.setOffline(true);

    await app.pressButton("filings.submit");

    await expect(app.getText("Submit when online")).toBeInViewport();
    await app.pressButton("common.goBack");
    await expect(app.getRow("Draft")).toBeVisible();
  });

  test("Retry after a lost response and a restart gets the acceptance", async ({ app }) => {
    await completeDeclaration(app, { flightNumber: SAMPLE_FLIGHTS.firstResponseLost });
    await app.pressButton("filings.submit");
    await app.waitForText("filings.unconfirmedNote");
    await app.launchApp();
    await app.pressButton("declarations.title");
    await app.getRow("Not confirmed yet").click();

    await app.pressButton("common.retry");

    await expect(app.getText(/^DEMO-/)).toBeVisible();
  });
});
