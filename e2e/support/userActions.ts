import { TEST_LOGIN } from "../../dev/testLogins";
import type { AppDriver } from "./appDriver";

export async function trackParcel(app: AppDriver, waybill: string): Promise<void> {
  await app.getTab("Track").click();
  await app.getButton("tracking.track").waitFor();
  await app.fillFields({ "tracking.waybillLabel": waybill });
  await app.pressButton("tracking.track");
}

/** Tracks and saves a known parcel, and returns to Track Parcel. */
export async function saveParcel(app: AppDriver, waybill: string, name?: string): Promise<void> {
  await trackParcel(app, waybill);
  await app.waitForText("tracking.timeline");
  await app.pressButton("tracking.saveNumber");
  await app.waitForText("tracking.numberSaved");
  if (name) {
    await app.pressButton("common.addName");
    await app.fillFields({ "common.name": name });
    await app.pressButton("common.save");
  }
  await app.pressButton("common.goBack");
}

/** Opens the sheet of the field `labelKey`, searches it and selects the only match. */
export async function chooseInSheet(
  app: AppDriver,
  labelKey: string,
  query: string,
): Promise<void> {
  await app.getRow(`${app.t(labelKey)}:`).click();
  const sheet = app.page.getByRole("dialog", { name: app.t(labelKey) });
  await sheet.getByRole("textbox").fill(query);
  await sheet.getByRole("radio").nth(1).waitFor({ state: "detached" });
  await sheet.getByRole("radio").click();
}

export async function fillCalculator(
  app: AppDriver,
  categoryQuery: string,
  value = "100",
): Promise<void> {
  await app.getTab("Calculator").click();
  await chooseInSheet(app, "calculator.category", categoryQuery);
  await app.fillFields({ "calculator.freight": "10", "calculator.goodsValue": value });
}

export async function fillTravellerStep(app: AppDriver, flightNumber = "ga 875"): Promise<void> {
  await app.fillFields({
    "filings.passportNumber": " x 1234567 ",
    "declarations.fullName": "Sumarni",
    "declarations.birthDate": "17081990",
    "declarations.flightNumber": flightNumber,
  });
  await chooseInSheet(app, "declarations.nationality", "indonesia");
  await app.getOption(app.t("declarations.tomorrow")).click();
}

export async function addDeclaredItem(
  app: AppDriver,
  description: string,
  value: string,
): Promise<void> {
  await app.pressButton("declarations.addItem");
  await app.fillFields({
    "declarations.description": description,
    "declarations.unitValue": value,
  });
  await app.pressButton("common.done");
}

export async function answerGoodsQuestions(app: AppDriver): Promise<void> {
  const options = app.page.getByRole("radio", { name: app.t("common.no"), exact: true });
  await options.first().click();
  await options.last().click();
}

export async function continueToStep(app: AppDriver, stepName: string): Promise<void> {
  await app.pressButton("common.continue");
  await app.waitForText(`declarations.steps.${stepName}.question`);
}

/** From the declarations list, fills the wizard and confirms its review step. */
export async function completeDeclaration(
  app: AppDriver,
  { flightNumber = "ga 875", hasItem = true } = {},
): Promise<void> {
  await app.pressButton("declarations.new");
  await fillTravellerStep(app, flightNumber);
  await continueToStep(app, "family");
  await continueToStep(app, "goods");
  if (hasItem) await addDeclaredItem(app, "Leather handbag", "320");
  await answerGoodsQuestions(app);
  await continueToStep(app, "devices");
  await continueToStep(app, "review");
  await app.page.getByRole("checkbox").click();
}

export function fillDevice(app: AppDriver, imei: string): Promise<void> {
  return app.fillFields({
    "IMEI 1": imei,
    "device.brand": "Samsung",
    "device.model": "Galaxy S26",
    "device.value": "799",
  });
}

export async function fillRegistration(app: AppDriver, imei: string): Promise<void> {
  await fillDevice(app, imei);
  await app.fillFields({ "filings.passportNumber": "X1234567" });
  await app.pressRow("filings.arrivalDate");
  await app.pressButton("common.done");
}

export async function submitSignIn(app: AppDriver, password = TEST_LOGIN.password): Promise<void> {
  await app.fillFields({ "auth.username": TEST_LOGIN.username, "auth.password": password });
  await app.pressButton("auth.signIn");
}
