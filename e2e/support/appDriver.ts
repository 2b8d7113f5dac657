import { createRequire } from "node:module";
import type { Locator, Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

// The app is a CommonJS package to Node, so its catalogues are required rather than imported.
const require = createRequire(import.meta.url);
const en = require("../../apps/mobile/src/i18n/en/index.ts");
const id = require("../../apps/mobile/src/i18n/id/index.ts");

/** Operates the app by role and translation key, so that one scenario runs in either language. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    locale: string,
  ) {
    const i18n = createInstance();
    void i18n.init({
      lng: locale,
      initAsync: false,
      resources: { en: { translation: en }, id: { translation: id } },
    });
    this.t = i18n.t;
  }

  /** Loads the app anew, as a restart does: only stored data survives. */
  async launchApp(): Promise<void> {
    await this.page.goto("/");
    await this.getTab("Home").waitFor();
  }

  getTab(tabName: string): Locator {
    return this.page.getByRole("tab", { name: this.t(`common.tabs.${tabName}`) });
  }

  getText(text: string | RegExp): Locator {
    // An inactive tab stays laid out under the active one.
    return this.page
      .getByText(text)
      .and(this.page.locator(":not([aria-hidden=true] *)"))
      .filter({ visible: true });
  }

  /** Returns the button with exactly this label; a sheet's, when the screen under it has one too. */
  getButton(labelKey: string): Locator {
    return this.page.getByRole("button", { name: this.t(labelKey), exact: true }).last();
  }

  /** Returns the last button whose label contains `text`. */
  getRow(text: string): Locator {
    return this.page.getByRole("button", { name: text }).last();
  }

  getField(labelKey: string): Locator {
    return this.page.getByRole("textbox", { name: this.t(labelKey), exact: true }).last();
  }

  getOption(text: string): Locator {
    return this.page.getByRole("radio", { name: text }).first();
  }

  pressButton(labelKey: string): Promise<void> {
    return this.getButton(labelKey).click();
  }

  pressRow(textKey: string): Promise<void> {
    return this.getRow(this.t(textKey)).click();
  }

  async fillFields(textsByLabelKey: Record<string, string>): Promise<void> {
    for (const [labelKey, text] of Object.entries(textsByLabelKey))
      await this.getField(labelKey).fill(text);
  }

  waitForText(textKey: string): Promise<void> {
    return this.getText(this.t(textKey)).first().waitFor();
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.scrollIntoViewIfNeeded();
    const { x, y } = await row.evaluate((element) => element.getBoundingClientRect());
    await this.page.mouse.move(x + 240, y + 24);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 80, y + 24, { steps: 12 });
    await this.page.mouse.up();
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
