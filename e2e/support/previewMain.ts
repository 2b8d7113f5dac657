import { buildPreviewServer } from "../../dev/buildPreviewServer";

const server = await buildPreviewServer();
await server.listen({ host: "127.0.0.1", port: Number(process.env.PORT) });
