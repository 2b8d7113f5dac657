// Compiles the API and @tiba/core to one file, so that production runs without a TypeScript loader.
import { readFileSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: ["src/main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  external: Object.keys(dependencies).filter((name) => name !== "@tiba/core"),
});
