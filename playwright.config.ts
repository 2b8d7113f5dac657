import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./dev/chromium";

const port = process.env.E2E_PORT ?? "3100";
const baseURL = `http://127.0.0.1:${port}`;

const SCREEN_VARIANTS = {
  "en-light": {},
  "id-dark": { locale: "id-ID", colorScheme: "dark" },
  "id-small": { locale: "id-ID", viewport: { width: 320, height: 568 } },
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL,
    locale: "en-US",
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    ...Object.entries(SCREEN_VARIANTS).map(([name, options]) => ({
      name: `screens-${name}`,
      testDir: "e2e/screens",
      use: {
        ...options,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: "reduce" as const },
      },
    })),
  ],
  webServer: {
    command: "node --import tsx e2e/support/previewMain.ts",
    env: { PORT: port },
    url: `${baseURL}/health`,
  },
});
