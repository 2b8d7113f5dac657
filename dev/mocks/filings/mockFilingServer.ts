import { randomBytes } from "node:crypto";
import type { DeclarationContent, FilingResult, RegistrationContent } from "@tiba/core";
import Fastify, { type FastifyInstance } from "fastify";
import { MOCK_API_KEY, requireApiKey, type MockService } from "../mockService";
import { SAMPLE_FLIGHTS } from "./sampleFilings";

interface Scenario {
  result: FilingResult;
  isResponseLost?: boolean;
}

/** The prefix keeps a QR code from a stand-in from passing for a real one. */
function createReference(): string {
  return `DEMO-${randomBytes(4).toString("hex").toUpperCase()}`;
}

function selectDeclarationScenario({ flightNo, items }: DeclarationContent): Scenario {
  if (flightNo === SAMPLE_FLIGHTS.rejected) {
    return {
      result: {
        state: "rejected",
        reference: null,
        rejectReason: "Nomor penerbangan tidak dikenali.",
      },
    };
  }
  return {
    result: { state: items.length > 0 ? "accepted" : "submitted", reference: createReference() },
    isResponseLost: flightNo === SAMPLE_FLIGHTS.firstResponseLost,
  };
}

function registerResource<Content>(
  server: FastifyInstance,
  path: string,
  stateAfterRefresh: FilingResult["state"],
  selectScenario: (content: Content) => Scenario,
): Map<string, FilingResult> {
  const resultsById = new Map<string, FilingResult>();

  server.post(path, (request, reply) => {
    const id = String(request.headers["idempotency-key"]);
    if (resultsById.has(id)) return reply.send(resultsById.get(id));
    const { result, isResponseLost } = selectScenario(request.body as Content);
    resultsById.set(id, result);
    if (isResponseLost) request.socket.destroy();
    return reply.send(result);
  });

  server.get<{ Params: { id: string } }>(`${path}/:id`, (request, reply) => {
    const result = resultsById.get(request.params.id);
    if (!result) return reply.code(404).send({ message: "Data Tidak Ditemukan" });
    if (result.state === "submitted") result.state = stateAfterRefresh;
    return reply.send(result);
  });

  return resultsById;
}

export function createMockFilingServer(): MockService & {
  declarationsById: Map<string, FilingResult>;
} {
  const server = Fastify({ forceCloseConnections: true }).addHook("onRequest", requireApiKey);
  const knownImeis = new Set<string>();

  function selectRegistrationScenario({ imei1 }: RegistrationContent): Scenario {
    if (knownImeis.has(imei1)) {
      return {
        result: { state: "rejected", reference: null, rejectReason: "IMEI ini sudah terdaftar." },
      };
    }
    knownImeis.add(imei1);
    return { result: { state: "submitted", reference: createReference() } };
  }

  registerResource(server, "/imei", "registered", selectRegistrationScenario);
  return {
    server,
    declarationsById: registerResource(
      server,
      "/declarations",
      "accepted",
      selectDeclarationScenario,
    ),
    getEnvironment: (origin) => ({ DECLARATIONS_URL: origin, DECLARATIONS_API_KEY: MOCK_API_KEY }),
  };
}
