import type { ReactElement } from "react";
import { PendingRequest, RequestErrorNotice, ScrollBody, StackScreen } from "../../../components";
import { useI18n } from "../../../i18n";
import { OFFICIAL_RATES_URL, rateResource } from "../api";
import { RateList } from "../components/RateList";

export function RatesScreen(): ReactElement {
  const { t } = useI18n();
  const { data: rates, error, refetch } = rateResource.useResource();
  return (
    <StackScreen title={t("rates.title")}>
      {rates ? (
        <RateList
          rates={rates}
          notice={
            error && (
              <RequestErrorNotice
                error={error}
                officialUrl={OFFICIAL_RATES_URL}
                message={t("rates.showingCache")}
                onRetry={refetch}
              />
            )
          }
          onRefresh={refetch}
        />
      ) : (
        <ScrollBody>
          <PendingRequest
            error={error}
            officialUrl={OFFICIAL_RATES_URL}
            lineCounts={[1, 4, 12]}
            onRetry={refetch}
          />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
