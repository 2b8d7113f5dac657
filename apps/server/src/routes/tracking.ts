import { parseWaybill, shipmentSchema } from "@tiba/core";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { problemResponse } from "../plugins/openApi";
import { ProblemError } from "../problemError";
import type { ServerOptions } from "../serverOptions";
import { requireUpstream } from "../upstreams/requireUpstream";

export function registerTrackingRoute(server: FastifyInstance, { upstreams }: ServerOptions): void {
  server.withTypeProvider<ZodTypeProvider>().get(
    "/tracking/:waybill",
    {
      schema: {
        summary: "Customs events of a parcel",
        params: z.object({ waybill: z.string().describe("6 to 30 letters, digits and hyphens") }),
        response: { 200: shipmentSchema, default: problemResponse },
      },
    },
    (request) => {
      const waybill = parseWaybill(request.params.waybill);
      if (waybill.kind === "invalid") {
        throw new ProblemError(
          "invalid-request",
          `params/waybill must be 6 to 30 letters, digits and hyphens (reason=${waybill.reason})`,
        );
      }
      const trackingClient = requireUpstream(upstreams.tracking, "TRACKING_URL");
      return server.runWithDeadline((signal) =>
        trackingClient.fetchShipment(waybill.value, signal),
      );
    },
  );
}
