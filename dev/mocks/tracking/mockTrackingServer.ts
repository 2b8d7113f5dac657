import Fastify from "fastify";
import { MOCK_API_KEY, requireApiKey, type MockService } from "../mockService";
import { buildWireShipment } from "./sampleShipments";
import { SAMPLE_WAYBILLS } from "./sampleWaybills";

export function createMockTrackingServer(): MockService {
  const server = Fastify({ forceCloseConnections: true }).addHook("onRequest", requireApiKey);

  server.get<{ Querystring: { nomorBarang: string } }>("/barang-kiriman", (request, reply) => {
    const waybill = request.query.nomorBarang;
    if (waybill === SAMPLE_WAYBILLS.timeout) return reply.hijack();
    if (waybill === SAMPLE_WAYBILLS.refusal) {
      return reply.code(422).send({ message: "Data kiriman ini sedang tidak dapat ditampilkan." });
    }
    const shipment = buildWireShipment(waybill);
    return shipment
      ? reply.send(shipment)
      : reply.code(404).send({ message: "Data Tidak Ditemukan" });
  });

  return {
    server,
    getEnvironment: (origin) => ({
      TRACKING_URL: `${origin}/barang-kiriman`,
      TRACKING_API_KEY: MOCK_API_KEY,
    }),
  };
}
