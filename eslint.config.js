import { readdirSync } from "node:fs";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const APP_DIRECTORY = "./apps/mobile/src";
const FEATURES_DIRECTORY = `${APP_DIRECTORY}/features`;
const SHARED_DIRECTORIES = [
  "components",
  "i18n",
  "nativeAdapters",
  "navigation",
  "services",
  "theme",
];
const TEST_FILES = ["**/__tests__/**", "e2e/**", "apps/mobile/test/**"];
const MEMBERS_MISSING_ON_HERMES = [
  "PluralRules",
  "RelativeTimeFormat",
  "DisplayNames",
  "ListFormat",
  "formatRange",
  "formatToParts",
  "toSorted",
  "groupBy",
  "toRelative",
  "toHuman",
  "toLocaleString",
];

const featureNames = readdirSync(new URL(FEATURES_DIRECTORY, import.meta.url));

const restrictedImportZones = [
  { target: "./packages/core", from: "./apps" },
  { target: "./apps/mobile", from: "./apps/server" },
  { target: "./apps/server", from: "./apps/mobile" },
  { target: ["./apps", "./packages"], from: ["./dev", "./e2e", "./benchmarks"] },
  {
    target: SHARED_DIRECTORIES.map((name) => `${APP_DIRECTORY}/${name}`),
    from: [FEATURES_DIRECTORY, `${APP_DIRECTORY}/root`],
  },
  ...featureNames.map((name) => ({
    target: `${FEATURES_DIRECTORY}/${name}`,
    from: FEATURES_DIRECTORY,
    except: [name, ...featureNames.map((otherName) => `${otherName}/index.ts`)],
    message: "Import another feature through its index.ts.",
  })),
];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo"]),
  expoConfig,
  typescriptConfigs.strict,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // big.js and fast-check document their default exports.
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: restrictedImportZones },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**", "packages/core/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-properties": [
        "error",
        ...MEMBERS_MISSING_ON_HERMES.map((property) => ({
          property,
          message: "It does not work on Hermes.",
        })),
      ],
      "react/jsx-no-literals": ["error", { allowedStrings: ["Tiba"] }],
    },
  },
  {
    // Expo's config plugins and Jest's configuration and mock factories are CommonJS.
    files: ["apps/mobile/**/*.js", "apps/mobile/test/**"],
    languageOptions: { globals: { jest: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
