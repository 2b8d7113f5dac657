import { useIsOnline } from "../deviceState";
import { RequestError } from "./requestError";

const OFFLINE_ERROR = new RequestError("offline");

/** Returns `queryError`, or an offline error for as long as the device is offline. */
export function useRequestError(queryError: Error | null): Error | null {
  return useIsOnline() ? queryError : OFFLINE_ERROR;
}
