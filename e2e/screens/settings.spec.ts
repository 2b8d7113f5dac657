import { captureScreen } from "../support/captureScreen";
import { stubProblem, test } from "../support/fixtures";

test("More and its screens", async ({ app }) => {
  await app.launchApp();
  await app.getTab("More").click();
  await captureScreen(app, "more");
  for (const [name, textKey] of Object.entries({
    language: "settings.language",
    theme: "settings.theme",
    erase: "settings.erase.title",
  })) {
    await app.pressRow(textKey);
    await captureScreen(app, `more-${name}`);
    await app.pressButton("common.close");
  }
  for (const name of ["contact", "glossary", "privacy", "about"]) {
    await app.pressButton(`${name}.title`);
    await captureScreen(app, `more-${name}`);
    await app.pressButton("common.goBack");
  }
});

test("Contact without a cached copy", async ({ app, page }) => {
  await stubProblem(page, "/config/contact", "rate-limited");
  await app.launchApp();
  await app.pressButton("contact.title");
  await app.waitForText("errors.rateLimited.title");
  await captureScreen(app, "more-contact-error");
});

test("unreadable records", async ({ app, page }) => {
  await page.addInitScript(() => {
    const encrypted = { keyId: "00", nonce: "00", ciphertext: "00" };
    localStorage.setItem(
      "tiba/declarations/first",
      JSON.stringify({ formatVersion: 1, encrypted }),
    );
  });
  await app.launchApp();
  await captureScreen(app, "home-key-lost");
});

test("storage failure at launch", async ({ app, page }) => {
  // React logs the error that the boundary catches.
  await page.addInitScript(() => {
    console.error = () => undefined;
    localStorage.setItem("tiba/theme/current", "");
    Storage.prototype.key = () => {
      throw new Error("Simulated read failure");
    };
  });
  await page.goto("/");
  await app.waitForText("errors.crash.title");
  await captureScreen(app, "home-crash");
});
