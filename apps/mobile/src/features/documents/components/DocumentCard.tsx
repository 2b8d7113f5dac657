import { formatDocumentNumber, formatFullDate, type DocumentSubmission } from "@tiba/core";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, DetailText, Row, ThemedText, ToneBadge } from "../../../components";
import { useI18n } from "../../../i18n";
import { describeDocumentType, getDocumentStatusBadge } from "../documentStatus";

export function DocumentCard({
  document,
  trailing,
}: {
  document: DocumentSubmission;
  trailing: ReactNode;
}): ReactElement {
  const { t, locale } = useI18n();
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping gap="xs">
        <DetailText>{describeDocumentType(document, t)}</DetailText>
        <ToneBadge {...getDocumentStatusBadge(document, t)} />
      </Row>
      <ThemedText variant="bodyBold">{formatDocumentNumber(document.number)}</ThemedText>
      <Row isSpread gap="sm">
        <DetailText>
          {t("documents.submittedOn", { date: formatFullDate(document.submittedAt, locale) })}
        </DetailText>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, padding: 14 } });
