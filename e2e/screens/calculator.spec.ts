import { captureScreen } from "../support/captureScreen";
import { stubProblem, test } from "../support/fixtures";
import { chooseInSheet, fillCalculator } from "../support/userActions";

const MONTH_MS = 30 * 24 * 60 * 60_000;

test("form and sheets", async ({ app }) => {
  await app.launchApp();
  await fillCalculator(app, "sneakers");
  await captureScreen(app, "calculator-form");
  await app.pressRow("calculator.category");
  await captureScreen(app, "calculator-categories");
  await app.fillFields({ "calculator.searchCategories": "drone" });
  await captureScreen(app, "calculator-categories-no-match");
  await app.pressButton("common.close");
  await app.pressRow("rates.currency");
  await captureScreen(app, "calculator-currencies");
  await app.fillFields({ "rates.search": "vietnam" });
  await captureScreen(app, "calculator-currencies-no-match");
  await app.pressButton("common.close");
  await app.fillFields({ "calculator.goodsValue": "1600" });
  await app.pressButton("calculator.calculate");
  await captureScreen(app, "calculator-above-limit");
});

test("several items", async ({ app }) => {
  await app.launchApp();
  await fillCalculator(app, "sneakers");
  await app.pressButton("calculator.addItem");
  await chooseInSheet(app, "calculator.category", "skincare");
  await app.pressRow("calculator.carrierFees");
  await app.fillFields({ "calculator.freight": "1.2.3", "calculator.carrierFees": "35000" });
  await app.pressButton("calculator.calculate");
  await captureScreen(app, "calculator-field-errors");
  await app.fillFields({ "calculator.freight": "24.9", "calculator.goodsValue": "1238.45" });
  await app.pressButton("calculator.calculate");
  await captureScreen(app, "estimate-several-items");
  await app.pressRow("steps.title");
  await captureScreen(app, "estimate-steps");
});

test("result and saved estimates", async ({ app }) => {
  await app.launchApp();
  await fillCalculator(app, "sneakers", "2");
  await app.pressButton("estimate.savedTitle");
  await captureScreen(app, "estimates-empty");
  await app.pressButton("common.goBack");
  await app.pressButton("calculator.calculate");
  await captureScreen(app, "estimate-exempt");
  await app.pressButton("common.goBack");
  await app.fillFields({ "calculator.goodsValue": "100" });
  await app.pressButton("calculator.calculate");
  await captureScreen(app, "estimate-footwear");
  await app.pressButton("common.save");
  await captureScreen(app, "estimate-saved");
  await app.pressButton("common.goBack");
  await app.pressButton("estimate.savedTitle");
  await captureScreen(app, "estimates-list");
});

test("rates and converter", async ({ app }) => {
  await app.launchApp();
  await app.pressButton("rates.title");
  await app.waitForText("rates.favourites");
  await captureScreen(app, "rates-list");
  await app.getRow("USD").click();
  await app.waitForText("rates.history.title");
  await captureScreen(app, "rates-converter");
  await app.pressButton("common.goBack");
  await app.fillFields({ "rates.search": "dong" });
  await captureScreen(app, "rates-no-match");
});

test("a month offline", async ({ app, page }) => {
  await app.launchApp();
  await fillCalculator(app, "sneakers");
  await page.clock.setSystemTime(Date.now() + MONTH_MS);
  await page.route(/\/rates/, (route) => route.abort());
  await app.pressButton("calculator.calculate");
  await captureScreen(app, "estimate-outdated");
  await app.launchApp();
  await app.pressButton("rates.title");
  await app.waitForText("rates.showingCache");
  await captureScreen(app, "rates-outdated");
  await app.getRow("CNY").click();
  await app.waitForText("rates.history.unavailable");
  await captureScreen(app, "rates-converter-no-history");
});

test("no cached rates", async ({ app, page }) => {
  await stubProblem(page, "/rates", "upstream-failure");
  await app.launchApp();
  await app.getTab("Calculator").click();
  await app.waitForText("errors.unavailable.title");
  await captureScreen(app, "calculator-server-error");
  await app.setOffline(true);
  await app.waitForText("calculator.offline.title");
  await captureScreen(app, "calculator-offline");
  await app.getTab("Home").click();
  await app.pressButton("rates.title");
  await captureScreen(app, "rates-offline");
});
