import type { ReactElement } from "react";
import { Notice, RequestErrorNotice } from "../../../components";
import { useI18n } from "../../../i18n";
import { hasErrorKind } from "../../../services/http/requestError";

/** Says why a record stayed a draft. */
export function SubmissionErrorNotice({
  error,
  officialUrl,
}: {
  error: Error;
  officialUrl: string;
}): ReactElement {
  const { t } = useI18n();
  if (!hasErrorKind(error, "offline"))
    return <RequestErrorNotice error={error} officialUrl={officialUrl} />;
  return (
    <Notice
      isAlert
      icon="cloud-offline-outline"
      tone="warning"
      title={t("filings.offline.title")}
      message={t("filings.offline.message")}
    />
  );
}
