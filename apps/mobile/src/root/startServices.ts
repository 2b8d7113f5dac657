import { deleteOrphanedAttachments } from "../features/assessment";
import { restorePortalSession } from "../features/auth";
import { tariffResource } from "../features/calculator";
import { contactResource } from "../features/contact";
import { travellerRuleResource } from "../features/filings";
import { rateResource } from "../features/rates";
import { httpClient } from "../services/http/httpClient";
import { observeDeviceState } from "../services/deviceState";
import { setPlatformAdapters, type PlatformAdapters } from "../services/platformAdapters";
import { loadDeviceStorage } from "../services/storage/deviceStorage";

/** Resolves once the stored data is loaded. It waits for no request. */
export async function startServices(apiUrl: string, adapters: PlatformAdapters): Promise<void> {
  httpClient.defaults.baseURL = apiUrl;
  setPlatformAdapters(adapters);
  observeDeviceState();
  await loadDeviceStorage();
  await restorePortalSession();

  void deleteOrphanedAttachments();
  // Fetched now, so that the screens that need them work offline the first time they open.
  for (const resource of [rateResource, tariffResource, travellerRuleResource, contactResource]) {
    void resource.prefetch();
  }
}
