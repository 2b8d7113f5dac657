import {
  DOCUMENT_TYPES,
  normalizeDocumentNumber,
  type DocumentSubmission,
  type DocumentType,
} from "@tiba/core";
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  EmptyState,
  Icon,
  ListBody,
  Pill,
  PillGroup,
  Row,
  SearchInput,
  SectionLabel,
  TextButton,
  ThemedText,
  Touchable,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { SPACING } from "../../../theme";
import { endPortalSession, type ActiveSession } from "../../auth";
import { useDocumentList } from "../api";
import type { DateRange } from "../dateRange";
import { DateRangeFilter } from "./DateRangeFilter";
import { DocumentCard } from "./DocumentCard";
import { QueryStatus } from "./QueryStatus";

export type ListFilter = DateRange & { type: DocumentType };

const DocumentCell = memo(function DocumentCell({
  document,
  userId,
}: {
  document: DocumentSubmission;
  userId: string;
}): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("DocumentDetail", { number: document.number, userId })}
      style={styles.cell}
    >
      <DocumentCard document={document} trailing={<Icon name="chevron-forward" size={18} />} />
    </Touchable>
  );
});

interface DocumentListProps {
  session: ActiveSession;
  filter: ListFilter;
  onFilterChange: (filter: ListFilter) => void;
}

export function DocumentList({ session, filter, onFilterChange }: DocumentListProps): ReactElement {
  const { t } = useI18n();
  const { data: documents, dataUpdatedAt, error, refetch } = useDocumentList(session, filter);
  const [query, setQuery] = useState("");
  const numberPart = normalizeDocumentNumber(useDeferredValue(query));
  const matchingDocuments = useMemo(
    () => documents?.filter(({ number }) => number.includes(numberPart)),
    [documents, numberPart],
  );

  const header = (
    <>
      <Row isSpread gap="md" style={styles.account}>
        <ThemedText variant="bodyBold">{session.displayName}</ThemedText>
        <TextButton label={t("auth.signOut")} onPress={() => endPortalSession("signOut")} />
      </Row>
      <SearchInput label={t("documents.search")} value={query} onChangeText={setQuery} />
      <PillGroup label={t("documents.type")}>
        {DOCUMENT_TYPES.map((type) => (
          <Pill
            key={type}
            label={t(`documents.types.${type}`)}
            isSelected={type === filter.type}
            onPress={() => onFilterChange({ ...filter, type })}
          />
        ))}

        <DateRangeFilter
          range={filter}
          onChange={(range) => onFilterChange({ ...filter, ...range })}
        />
      </PillGroup>
      {matchingDocuments && (
        <SectionLabel>{t("documents.count", { count: matchingDocuments.length })}</SectionLabel>
      )}

      <QueryStatus dataUpdatedAt={dataUpdatedAt} error={error} refetch={refetch} />
    </>
  );

  return (
    <ListBody
      header={header}
      data={matchingDocuments}
      initialNumToRender={5}
      keyExtractor={(document) => document.number}
      renderItem={({ item }) => <DocumentCell document={item} userId={session.userId} />}
      ListEmptyComponent={
        documents && (
          <EmptyState
            icon="documents-outline"
            title={t("documents.empty.title")}
            message={t("documents.empty.message")}
          />
        )
      }
      onRefresh={refetch}
    />
  );
}

const styles = StyleSheet.create({
  cell: { marginBottom: SPACING.md },
  account: { marginVertical: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
