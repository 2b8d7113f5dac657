import { expect, it } from "vitest";
import { buildTestServer } from "./serverFixtures";

it("serves the nine categories of PMK 4/2025", async () => {
  const { server } = await buildTestServer();

  const response = await server.inject("/config/tariffs");

  expect(
    response.json().map((rule) => [rule.category, rule.dutyRate, rule.vatRate, rule.incomeTaxRate]),
  ).toEqual([
    ["general", 0.075, 0.11, 0],
    ["books", 0, 0, 0],
    ["cosmetics", 0.15, 0.11, 0.05],
    ["watches", 0.15, 0.11, 0.05],
    ["bags", 0.25, 0.11, 0.05],
    ["textiles", 0.25, 0.11, 0.05],
    ["footwear", 0.25, 0.11, 0.05],
    ["bicycles", 0.25, 0.11, 0.05],
    ["ironSteel", 0.15, 0.11, 0.05],
  ]);
});

it("describes the tracking route in the OpenAPI document", async () => {
  const { server } = await buildTestServer();

  const response = await server.inject("/openapi.json");

  expect(response.json().paths).toHaveProperty(["/tracking/{waybill}", "get", "responses", "200"]);
});
