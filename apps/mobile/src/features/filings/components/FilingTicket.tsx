import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Card,
  Column,
  DetailText,
  Divider,
  GradientCard,
  Row,
  ThemedText,
  ToneBadge,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { SPACING } from "../../../theme";
import { getStateBadge, type DisplayState } from "../filingPresentation";
import { ReferenceQrCode } from "./ReferenceQrCode";

interface FilingTicketProps extends PropsWithChildren {
  caption: string;
  title: string;
  state: DisplayState;
  /** The reference to show as a QR code, if any. */
  qrReference: string | null;
}

/** A record as a boarding pass: a header, the QR code and `children` as its details. */
export function FilingTicket({
  caption,
  title,
  state,
  qrReference,
  children,
}: FilingTicketProps): ReactElement {
  const { t } = useI18n();
  return (
    <Card isFlush>
      <GradientCard style={styles.header}>
        <Row isSpread isWrapping gap="sm">
          <DetailText color="onGradientSecondary">{caption}</DetailText>
          <ToneBadge {...getStateBadge(state, t)} />
        </Row>
        <ThemedText role="heading" variant="title" color="onGradient">
          {title}
        </ThemedText>
      </GradientCard>
      {qrReference !== null && (
        <>
          <ReferenceQrCode reference={qrReference} />
          <Divider />
        </>
      )}
      <Column gap="md" style={styles.details}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: 0, gap: 2 },
  details: { padding: SPACING.lg },
});
