import { startDevApi } from "./startDevApi";

await startDevApi();
