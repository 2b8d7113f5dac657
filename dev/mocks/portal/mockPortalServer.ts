import { randomUUID } from "node:crypto";
import type { Credentials } from "@tiba/core";
import Fastify, { type FastifyReply, type FastifyRequest } from "fastify";
import { TEST_LOGIN } from "../../testLogins";
import { MOCK_API_KEY, requireApiKey, type MockService } from "../mockService";
import { buildExciseRows, buildManifestHistory, buildStatusRows } from "./sampleDocuments";

const TAX_NUMBER = "123456789012000";
const TOKEN_LIFETIME_SECONDS = 7200;
const EXCISE_PAGE_SIZE = 2;
const USER_INFO_PATH = "/nle-oauth/v1/user/user-info-by-email";

export function createMockPortalServer(documentCount = 48): MockService {
  const server = Fastify({ forceCloseConnections: true }).addHook("onRequest", requireApiKey);
  const statusRows = buildStatusRows(documentCount);
  const expiryMsByAuthorization = new Map<string | undefined, number>();

  async function requireToken(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const expiryMs = expiryMsByAuthorization.get(request.headers.authorization) ?? 0;
    if (expiryMs < Date.now()) await reply.code(401).send({ error: "invalid_token" });
  }
  const authenticated = { onRequest: requireToken };

  server.post<{ Body: Credentials }>("/nle-oauth/v1/user/login", ({ body }, reply) => {
    if (body.username !== TEST_LOGIN.username || body.password !== TEST_LOGIN.password) {
      return reply.code(401).send({ status: "failed", message: "Invalid user credentials" });
    }
    const accessToken = randomUUID();
    expiryMsByAuthorization.set(
      `Bearer ${accessToken}`,
      Date.now() + TOKEN_LIFETIME_SECONDS * 1000,
    );
    return reply.send({
      status: "success",
      item: { access_token: accessToken, expires_in: TOKEN_LIFETIME_SECONDS },
    });
  });

  server.get(USER_INFO_PATH, authenticated, () => ({
    status: "success",
    item: {
      idUser: "demo-user",
      nama: "PT Contoh Niaga",
      identitas: `0${TAX_NUMBER}`,
      pin: "902817",
    },
  }));

  server.get<{ Querystring: { idPerusahaan: string } }>(
    "/openapi/status",
    authenticated,
    ({ query }) => {
      if (query.idPerusahaan !== TAX_NUMBER)
        return { status: "Failed", message: "Data Perusahaan Tidak Sesuai" };
      if (documentCount === 0) return { status: "Failed", message: "Data Tidak Ditemukan" };
      return { status: "Success", message: "Data Ditemukan", ...statusRows };
    },
  );

  server.get<{ Params: { number: string } }>(
    "/openapi/manifes/v1/history/:number",
    authenticated,
    ({ params }) => ({
      data: buildManifestHistory(params.number),
    }),
  );

  server.get<{ Querystring: { page: string } }>(
    "/cukaihosttohost-service/portal/ck5/browse-data-portal",
    authenticated,
    ({ query }) => {
      if (documentCount === 0)
        return { status: false, message: "Data tidak ditemukan", data: null };
      const rows = buildExciseRows();
      const currentPage = Number(query.page);
      const listData = rows.slice(
        (currentPage - 1) * EXCISE_PAGE_SIZE,
        currentPage * EXCISE_PAGE_SIZE,
      );
      return {
        status: true,
        data: { currentPage, totalPages: Math.ceil(rows.length / EXCISE_PAGE_SIZE), listData },
      };
    },
  );

  return {
    server,
    getEnvironment: (origin) => ({
      PORTAL_URL: origin,
      PORTAL_API_KEY: MOCK_API_KEY,
      PORTAL_USER_INFO_URL: origin + USER_INFO_PATH,
    }),
  };
}
