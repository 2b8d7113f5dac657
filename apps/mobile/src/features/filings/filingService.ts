import {
  applyFilingResult,
  filingResultSchema,
  healthSchema,
  markSubmitted,
  reopenRejected,
  revertToDraft,
  type Filing,
} from "@tiba/core";
import type { AxiosRequestConfig } from "axios";
import { randomUUID } from "expo-crypto";
import { i18n } from "../../i18n";
import { sendRequest } from "../../services/http/httpClient";
import {
  hasErrorKind,
  RequestError,
  type RequestErrorKind,
} from "../../services/http/requestError";
import { showSnackbar } from "../../services/snackbar";
import type { RecordStore } from "../../services/storage/recordStore";
import { createFilingStore, type FilingStoreOptions, type StoredFiling } from "./filingStore";

/** Problems with which our API rejects a request before it contacts the customs service. */
const NOT_FORWARDED_KINDS: RequestErrorKind[] = [
  "invalid-request",
  "payload-too-large",
  "rate-limited",
  "service-not-configured",
];

/** The stored records of one type and their requests. Nothing is sent without a call from a tap. */
export interface FilingService<Form, Content> {
  store: RecordStore<StoredFiling<Form, Content>>;
  /** The government's own form, for when the service is not connected. */
  officialUrl: string;
  /** Creates or updates a draft. A record in any other state stays unchanged. */
  saveFilingDraft: (recordKey: string, form: Form) => Promise<boolean>;
  submitFiling: (recordKey: string, form: Form, content: Content) => Promise<void>;
  resendFiling: (recordKey: string) => Promise<void>;
  refreshFiling: (recordKey: string) => Promise<void>;
  reopenFiling: (recordKey: string) => Promise<boolean>;
}

export function createFilingService<Form, Content>({
  path,
  officialUrl,
  ...storeOptions
}: FilingStoreOptions<Form, Content> & { path: string; officialUrl: string }): FilingService<
  Form,
  Content
> {
  const store = createFilingStore(storeOptions);
  const requestsByKey = new Map<string, Promise<void>>();

  /** Stores the result of `applyTransition`, if the record is still in `expectedState`. */
  function storeTransition(
    recordKey: string,
    expectedState: Filing<Form, Content>["state"],
    applyTransition: (filing: Filing<Form, Content>) => Filing<Form, Content>,
  ): Promise<boolean> {
    return store.updateRecord(recordKey, (filing) =>
      filing?.state === expectedState
        ? { ...applyTransition(filing), updatedAt: new Date().toISOString() }
        : filing,
    );
  }

  /** Sends the request and stores its result. `revertingKinds` prove that customs lacks the record. */
  async function storeResponse(
    recordKey: string,
    config: AxiosRequestConfig,
    revertingKinds: RequestErrorKind[],
  ): Promise<void> {
    try {
      const { data } = await sendRequest(filingResultSchema, config);
      await storeTransition(recordKey, "submitted", (filing) => applyFilingResult(filing, data));
    } catch (error) {
      if (hasErrorKind(error, ...revertingKinds))
        await storeTransition(recordKey, "submitted", revertToDraft);
      throw error;
    }
  }

  async function sendRecord(recordKey: string, revertingKinds: RequestErrorKind[]): Promise<void> {
    const filing = store.getRecords().get(recordKey);
    if (filing?.state !== "submitted") return;
    await storeResponse(
      recordKey,
      { method: "POST", url: path, data: { id: filing.id, ...filing.content } },
      revertingKinds,
    );
  }

  async function fetchResult(recordKey: string): Promise<void> {
    const filing = store.getRecords().get(recordKey);
    if (filing?.state !== "submitted") return;
    await storeResponse(recordKey, { url: `${path}/${filing.id}` }, ["record-not-found"]);
  }

  /** A record has one request in flight. A second tap, or a Refresh during a send, joins it. */
  function joinOrStartRequest(recordKey: string, startRequest: () => Promise<void>): Promise<void> {
    const request =
      requestsByKey.get(recordKey) ?? startRequest().finally(() => requestsByKey.delete(recordKey));
    requestsByKey.set(recordKey, request);
    return request;
  }

  function saveFilingDraft(recordKey: string, form: Form): Promise<boolean> {
    return store.updateRecord(recordKey, (filing) => {
      if (filing && filing.state !== "draft") return filing;
      return {
        state: "draft",
        id: filing?.id ?? randomUUID(),
        form,
        updatedAt: new Date().toISOString(),
      };
    });
  }

  async function performSubmission(recordKey: string, form: Form, content: Content): Promise<void> {
    if (!(await saveFilingDraft(recordKey, form))) return;
    // Behind a Wi-Fi login page the device reports a connection but cannot reach the API.
    await sendRequest(healthSchema, { url: "/health" }).catch(() => {
      throw new RequestError("offline");
    });
    await storeTransition(recordKey, "draft", (filing) => {
      // The draft stays editable during the health check, and an edit must not be dropped.
      if (JSON.stringify(filing.form) === JSON.stringify(form))
        return markSubmitted(filing, content);
      showSnackbar({ message: i18n.t("filings.changedWhileSubmitting") });
      return filing;
    });
    await sendRecord(recordKey, NOT_FORWARDED_KINDS);
  }

  return {
    store,
    officialUrl,
    saveFilingDraft,
    submitFiling: (recordKey, form, content) =>
      joinOrStartRequest(recordKey, () => performSubmission(recordKey, form, content)),
    // An earlier attempt may have reached customs, so no error of a retry reverts the record.
    resendFiling: (recordKey) => joinOrStartRequest(recordKey, () => sendRecord(recordKey, [])),
    refreshFiling: (recordKey) => joinOrStartRequest(recordKey, () => fetchResult(recordKey)),
    reopenFiling: (recordKey) =>
      storeTransition(recordKey, "rejected", (filing) => reopenRejected(filing, randomUUID())),
  };
}
