import {
  applyFilingResult,
  filingResultSchema,
  healthSchema,
  markSubmitted,
  reopenRejected,
  revertToDraft,
  type Filing,
} from "@tiba/core";
import { randomUUID } from "expo-crypto";
import { sendRequest } from "../../services/http/httpClient";
import {
  hasErrorKind,
  RequestError,
  type RequestErrorKind,
} from "../../services/http/requestError";
import type { RecordStore } from "../../services/storage/recordStore";
import { createFilingStore, type FilingStoreOptions, type StoredFiling } from "./filingStore";

/** Problems with which our API turns a request away before it contacts the customs service. */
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
  const submissionsByKey = new Map<string, Promise<void>>();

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

  /** `revertingKinds` are the errors of this request which prove that customs lacks the record. */
  async function requestResult(
    recordKey: string,
    method: "GET" | "POST",
    revertingKinds: RequestErrorKind[],
  ): Promise<void> {
    const filing = store.getRecords().get(recordKey);
    if (filing?.state !== "submitted") return;
    const { id, content } = filing;
    try {
      const { data } = await sendRequest(
        filingResultSchema,
        method === "POST"
          ? { method, url: path, data: { id, ...content } }
          : { url: `${path}/${id}` },
      );
      await storeTransition(recordKey, "submitted", (current) => applyFilingResult(current, data));
    } catch (error) {
      if (hasErrorKind(error, ...revertingKinds))
        await storeTransition(recordKey, "submitted", revertToDraft);
      throw error;
    }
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
    if (store.getRecords().get(recordKey)?.state !== "draft") return;
    await storeTransition(recordKey, "draft", (filing) =>
      markSubmitted({ ...filing, form }, content),
    );
    await requestResult(recordKey, "POST", NOT_FORWARDED_KINDS);
  }

  return {
    store,
    officialUrl,
    saveFilingDraft,
    submitFiling(recordKey, form, content) {
      // A second tap joins the submission in flight.
      const submission =
        submissionsByKey.get(recordKey) ??
        performSubmission(recordKey, form, content).finally(() =>
          submissionsByKey.delete(recordKey),
        );
      submissionsByKey.set(recordKey, submission);
      return submission;
    },
    // An earlier attempt may have reached customs, so no error of a retry reverts the record.
    resendFiling: (recordKey) => requestResult(recordKey, "POST", []),
    refreshFiling: (recordKey) =>
      requestResult(recordKey, "GET", submissionsByKey.has(recordKey) ? [] : ["record-not-found"]),
    reopenFiling: (recordKey) =>
      storeTransition(recordKey, "rejected", (filing) => reopenRejected(filing, randomUUID())),
  };
}
