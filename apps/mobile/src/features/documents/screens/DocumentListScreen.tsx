import { useState, type ReactElement } from "react";
import { StackScreen } from "../../../components";
import { useI18n } from "../../../i18n";
import { SessionGate, usePortalSession } from "../../auth";
import { DocumentList, type ListFilter } from "../components/DocumentList";
import { getRecentRange } from "../dateRange";

const DEFAULT_DAY_COUNT = 30;

/** Holds the filter above the gate, so that it survives an expired session. */
function FilteredDocuments(): ReactElement {
  const { t } = useI18n();
  const [filter, setFilter] = useState<ListFilter>(() => ({
    type: "import",
    ...getRecentRange(DEFAULT_DAY_COUNT),
  }));
  return (
    <SessionGate>
      {(session) => (
        <StackScreen title={t("documents.title")}>
          <DocumentList session={session} filter={filter} onFilterChange={setFilter} />
        </StackScreen>
      )}
    </SessionGate>
  );
}

export function DocumentListScreen(): ReactElement {
  // The key resets the filter after Sign out, and for another user.
  const userId = usePortalSession(({ session, expiredUserId }) => session?.userId ?? expiredUserId);
  return <FilteredDocuments key={userId} />;
}
