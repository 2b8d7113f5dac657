import { formatPercentage } from "@tiba/core";
import type { FastifyInstance } from "fastify";
import { buildDevServer } from "./buildDevServer";
import { EXAMPLE_TARIFF_RULE } from "./exampleTariff";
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
    "Sample flights   XX000 is rejected; XX999 is accepted, but its first response is lost",
    `Test login       ${TEST_LOGIN.username} / ${TEST_LOGIN.password}`,
  ].join("\n");
}

/** Starts the stand-ins, and the API on every interface so that a phone can reach it. */
export async function startDevApi(): Promise<FastifyInstance> {
  const server = await buildDevServer();
  await server.listen({ host: process.env.HOST ?? "0.0.0.0", port: API_PORT });
  console.log(`\n${formatSampleData()}\nAPI              http://localhost:${API_PORT}`);
  return server;
}
