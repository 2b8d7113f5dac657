import { expect, test } from "../support/fixtures";
import { submitSignIn } from "../support/userActions";

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.pressButton("documents.title");
  await submitSignIn(app);
  await app.getRow("000218").waitFor();
});

test("acceptance 9: after Sign in the list is filtered to import", async ({ app }) => {
  await expect(app.getOption("Import")).toBeChecked();
  await expect(app.getText("14 documents")).toBeVisible();
});

test("acceptance 10: Sign out clears the list and requires Sign in again", async ({ app }) => {
  await app.pressButton("auth.signOut");

  await expect(app.getRow("000218")).toHaveCount(0);
  await app.launchApp();
  await app.pressButton("documents.title");
  await expect(app.getButton("auth.signIn")).toBeVisible();
});

test("a document's history shows the office's note", async ({ app }) => {
  await app.getRow("000218").click();

  await expect(app.getText("Lampirkan invoice asli dan bukti transfer.")).toBeVisible();
});
