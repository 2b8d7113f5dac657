import { formatEventTime, type DocumentHistoryEntry } from "@tiba/core";
import { useEffect, type ReactElement } from "react";
import {
  Button,
  EventTimeline,
  IconButton,
  ScrollBody,
  SectionLabel,
  StackScreen,
  type IconName,
  type TimelineEntry,
} from "../../../components";
import { useI18n, type Translator } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import { copyText } from "../../../services/systemActions";
import type { Tone } from "../../../theme";
import { SessionGate, usePortalSession, type ActiveSession } from "../../auth";
import { useDocument } from "../api";
import { DocumentCard } from "../components/DocumentCard";
import { QueryStatus } from "../components/QueryStatus";
import { getDocumentStatusBadge } from "../documentStatus";

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: "checkmark-circle-outline",
  warning: "search-outline",
  danger: "close-circle-outline",
};

function buildHistoryEntry(
  entry: DocumentHistoryEntry,
  isLatest: boolean,
  { t, locale }: Translator,
): TimelineEntry {
  const { label, tone } = getDocumentStatusBadge(entry, t);
  const icon = entry.note ? "mail-outline" : (TONE_ICONS[tone] ?? "document-text-outline");
  return {
    icon,
    tone: isLatest ? tone : "neutral",
    title: label,
    caption: [formatEventTime(entry.at, locale), entry.statusCode].filter(Boolean).join(" · "),
    note: entry.note,
  };
}

function DocumentDetail({
  session,
  number,
}: {
  session: ActiveSession;
  number: string;
}): ReactElement {
  const { t, locale } = useI18n();
  const {
    data: document,
    dataUpdatedAt,
    error,
    isFetching,
    refetch,
  } = useDocument(session, number);
  return (
    <StackScreen
      title={t("documents.detailTitle")}
      action={
        <IconButton
          icon="copy-outline"
          label={t("common.copyNumber")}
          onPress={() => copyText(number)}
        />
      }
      footer={
        <Button icon="refresh" label={t("common.refresh")} isBusy={isFetching} onPress={refetch} />
      }
    >
      <ScrollBody onRefresh={refetch}>
        <QueryStatus dataUpdatedAt={dataUpdatedAt} error={error} refetch={refetch} />
        {document && (
          <>
            <DocumentCard document={document} trailing={null} />
            <SectionLabel>{t("documents.history")}</SectionLabel>
            <EventTimeline
              entries={document.history.map((entry) =>
                buildHistoryEntry(entry, entry === document.history.at(-1), { t, locale }),
              )}
            />
          </>
        )}
      </ScrollBody>
    </StackScreen>
  );
}

export function DocumentDetailScreen({
  route,
  navigation,
}: StackScreenProps<"DocumentDetail">): ReactElement | null {
  const { number, userId } = route.params;
  const isOtherUser = usePortalSession(
    ({ session }) => session !== undefined && session.userId !== userId,
  );

  useEffect(() => {
    if (isOtherUser) navigation.goBack();
  }, [isOtherUser, navigation]);

  if (isOtherUser) return null;
  return (
    <SessionGate>{(session) => <DocumentDetail session={session} number={number} />}</SessionGate>
  );
}
