import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { TEST_LOGIN } from "../../dev/testLogins";

const EXPORT_DIRECTORY = "apps/mobile/dist";
const { fileMetadata } = JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/metadata.json`, "utf8"));

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  const bundlePath = `${EXPORT_DIRECTORY}/${fileMetadata[platform].bundle}`;

  it("has project sources from the app and core only", () => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

    const directories = sources
      .filter((source) => source.startsWith("/") && !source.includes("node_modules"))
      .map((source) => source.split("/").slice(1, 3).join("/"));

    expect(new Set(directories)).toEqual(new Set(["apps/mobile", "packages/core"]));
  });

  it.each([TEST_LOGIN.password, "EE314159268JP", "Example tariff"])(
    "does not contain %s",
    (text) => {
      expect(readFileSync(bundlePath).includes(text)).toBe(false);
    },
  );
});
