import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,apps/server,dev,checks}/**/*.test.ts"],
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
