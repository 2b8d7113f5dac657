import { contactConfigSchema, tariffTableSchema, travellerRuleTableSchema } from "@tiba/core";
import type { FastifyInstance } from "fastify";
import { preparePublicJson } from "../publicResponse";
import { problemResponse } from "../plugins/openApi";
import type { ServerOptions } from "../serverOptions";

export function registerConfigRoutes(
  server: FastifyInstance,
  { remoteConfig }: ServerOptions,
): void {
  const resources = [
    {
      path: "/config/tariffs",
      summary: "Tariff rules for parcels",
      schema: tariffTableSchema,
      body: remoteConfig.tariffRules,
    },
    {
      path: "/config/traveller-rules",
      summary: "Allowance and rates for travellers",
      schema: travellerRuleTableSchema,
      body: remoteConfig.travellerRules,
    },
    {
      path: "/config/contact",
      summary: "Channels of the customs contact centre",
      schema: contactConfigSchema,
      body: remoteConfig.contact,
    },
  ];
  for (const { path, summary, schema, body } of resources) {
    server.get(
      path,
      {
        schema: { summary, response: { 200: schema, default: problemResponse } },
      },
      (_request, reply) => preparePublicJson(reply, body),
    );
  }
}
