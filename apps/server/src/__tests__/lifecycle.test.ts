import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect, it, onTestFinished, vi } from "vitest";
import { parseEnvironment } from "../environment";
import { loadRemoteConfig } from "../remoteConfig";
import { startFakeUpstream } from "./serverFixtures";

async function startServerProcess(variables) {
  const serverProcess = spawn(process.execPath, ["--import", "tsx", "apps/server/src/main.ts"], {
    env: { HOST: "127.0.0.1", PORT: "0", TRUST_PROXY: "false", ...variables },
  });
  onTestFinished(() => serverProcess.kill("SIGKILL"));
  const [firstLogLine] = await once(serverProcess.stdout, "data");
  return { serverProcess, origin: String(firstLogLine).match(/http:[^"]+/)[0] };
}

it.each([
  ["TRUST_PROXY", {}],
  ["TRUST_PROXY", { TRUST_PROXY: "true" }],
  ["RATES_URL", { TRUST_PROXY: "false", RATES_URL: "kurs-pajak" }],
])("names %s when the environment is %j", (variableName, variables) => {
  expect(() => parseEnvironment(variables)).toThrow(variableName);
});

it("names a configuration file that cannot be read", async () => {
  await expect(loadRemoteConfig("missing-directory")).rejects.toThrow("filePath=missing-directory");
});

it("finishes a request in flight after SIGTERM, then exits with code 0", async () => {
  const handleUpstreamRequest = vi.fn((_request, reply) => reply);
  const { serverProcess, origin } = await startServerProcess({
    TRACKING_URL: await startFakeUpstream(handleUpstreamRequest),
  });
  const pendingExit = once(serverProcess, "exit");
  const pendingResponse = fetch(`${origin}/tracking/EE314159268JP`);
  await vi.waitUntil(() => handleUpstreamRequest.mock.lastCall, 30_000);

  serverProcess.kill("SIGTERM");
  await vi.waitFor(() => expect(fetch(`${origin}/health`)).rejects.toThrow(), 30_000);
  handleUpstreamRequest.mock.lastCall[1].send({ statusTracking: [] });

  expect((await pendingResponse).status).toBe(200);
  expect(await pendingExit).toEqual([0, null]);
});
