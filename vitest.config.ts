import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{packages/core,apps/server}/src/**/*.test.ts"] },
      },
      { extends: true, test: { name: "release", include: ["e2e/release/*.test.ts"] } },
    ],
  },
});
