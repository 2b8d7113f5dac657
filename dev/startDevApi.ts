import { formatPercentage } from "@tiba/core";
import { buildDevServer } from "./buildDevServer";
import { EXAMPLE_TARIFF_RULE } from "./exampleTariff";
import { SAMPLE_FLIGHTS } from "./mocks/filings/sampleFilings";
import { SAMPLE_WAYBILLS } from "./mocks/tracking/sampleWaybills";
import { TEST_LOGIN } from "./testLogins";

export const API_PORT = Number(process.env.PORT ?? 3000);

function formatSampleData(): string {
  const { name, dutyRate, vatRate, incomeTaxRate } = EXAMPLE_TARIFF_RULE;
  const exampleRates = [dutyRate, vatRate, incomeTaxRate].map((rate) =>
    formatPercentage(rate, "en"),
  );
  return [
    "Sample waybills",
    ...Object.entries(SAMPLE_WAYBILLS).map(
      ([scenario, waybill]) => `  ${waybill.padEnd(20)}${scenario}`,
    ),
    `Example tariff   category "${name?.en}": duty / VAT / income tax ${exampleRates.join(" / ")}`,
    `Sample flights   ${SAMPLE_FLIGHTS.rejected} is rejected; ${SAMPLE_FLIGHTS.firstResponseLost} loses its first response`,
    `Test login       ${TEST_LOGIN.username} / ${TEST_LOGIN.password}`,
  ].join("\n");
}

/** npm runs this process in a shell, which does not pass a termination signal on. */
function exitWithParentProcess(): void {
  const parentProcessId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentProcessId) process.exit();
  }, 500).unref();
}

/** Starts the stand-ins, and the API on every interface so that a phone can reach it. */
export async function startDevApi(): Promise<void> {
  exitWithParentProcess();
  const server = await buildDevServer();
  await server.listen({ host: process.env.HOST ?? "0.0.0.0", port: API_PORT });
  console.log(`\n${formatSampleData()}\nAPI              http://localhost:${API_PORT}`);
}
