export { sendPortalRequest } from "./api";
export { SessionGate } from "./components/SessionGate";
export { useSessionExpiry } from "./hooks/useSessionExpiry";
export {
  endPortalSession,
  PORTAL_QUERY_KEY,
  restorePortalSession,
  usePortalSession,
  type ActiveSession,
} from "./portalSession";
