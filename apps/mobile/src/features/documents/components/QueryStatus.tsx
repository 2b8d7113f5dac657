import type { UseQueryResult } from "@tanstack/react-query";
import { formatEventTime } from "@tiba/core";
import type { ReactElement } from "react";
import { PendingRequest, RequestErrorNotice } from "../../../components";
import { useI18n } from "../../../i18n";
import { useRequestError } from "../../../services/http/useRequestError";

type QueryStatusProps = Pick<UseQueryResult, "dataUpdatedAt" | "error" | "refetch">;

/** Without data, a skeleton or the error. With data, the error and the time of that data. */
export function QueryStatus({
  dataUpdatedAt,
  error: queryError,
  refetch,
}: QueryStatusProps): ReactElement | null {
  const { t, locale } = useI18n();
  const error = useRequestError(queryError);
  if (dataUpdatedAt === 0)
    return <PendingRequest error={error} lineCounts={[3, 3, 3]} onRetry={refetch} />;
  if (!error) return null;
  const time = formatEventTime(new Date(dataUpdatedAt).toISOString(), locale);
  return (
    <RequestErrorNotice
      error={error}
      message={t("common.lastChecked", { time })}
      onRetry={refetch}
    />
  );
}
