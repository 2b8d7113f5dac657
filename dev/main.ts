import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { findLanAddress } from "./lanAddress";
import { API_PORT, startDevApi } from "./startDevApi";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

interface ExpoProject {
  directory: string;
  port: number;
  variables: Record<string, string>;
  /** Only one project can own the terminal for Expo's QR code and key commands. */
  terminal: "inherit" | "ignore";
}

function startExpo({ directory, port, variables, terminal }: ExpoProject): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, "start", "--port", String(port)], {
    cwd: new URL(directory, import.meta.url),
    // The dependency check needs the internet; the lockfile already pins matching versions.
    env: {
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DEPENDENCY_VALIDATION: "1",
      // Without a terminal, Expo need not download its debugger window.
      EXPO_UNSTABLE_HEADLESS: terminal === "inherit" && process.stdout.isTTY ? "0" : "1",
      ...process.env,
      ...variables,
    },
    stdio: [terminal, terminal, "inherit"],
  });
}

await startDevApi();
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${API_PORT}`;
console.log(`Browser preview  http://localhost:${PREVIEW_PORT}`);
console.log(
  `Phone            exp://${lanAddress}:${METRO_PORT} (uses the API at ${phoneApiUrl})\n`,
);

const expoProcesses = [
  startExpo({
    directory: "../apps/mobile",
    port: METRO_PORT,
    variables: { EXPO_PUBLIC_API_URL: phoneApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    terminal: "inherit",
  }),
  startExpo({
    directory: "./preview",
    port: PREVIEW_PORT,
    variables: { EXPO_PUBLIC_PREVIEW_API_PORT: String(API_PORT) },
    terminal: "ignore",
  }),
];

// When any process ends, all of them do.
process.on("exit", () => expoProcesses.forEach((expoProcess) => expoProcess.kill()));
for (const expoProcess of expoProcesses)
  expoProcess.on("exit", (exitCode) => process.exit(exitCode));
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());
