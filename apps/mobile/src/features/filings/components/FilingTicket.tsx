import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Card,
  Column,
  DetailText,
  Divider,
  GradientCard,
  Icon,
  Row,
  ThemedText,
  ToneBadge,
  Touchable,
  useDisclosure,
  ValueRow,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { SPACING } from "../../../theme";
import { getStateBadge, type DisplayState } from "../filingPresentation";
import { ReferenceQrCode } from "./ReferenceQrCode";

/** Shows the passport number masked until it is tapped. */
export function PassportRow({ passportNumber }: { passportNumber: string }): ReactElement {
  const { t } = useI18n();
  const visibility = useDisclosure();
  const maskedNumber = `${passportNumber.slice(0, 1)}••••${passportNumber.slice(5).slice(-3)}`;
  return (
    <Touchable
      aria-label={visibility.isOpen ? undefined : t("filings.showPassport")}
      onPress={visibility.toggle}
      style={styles.passportRow}
    >
      <Column isFlexible>
        <ValueRow
          label={t("filings.passport")}
          value={visibility.isOpen ? passportNumber : maskedNumber}
        />
      </Column>
      <Icon
        name={visibility.isOpen ? "eye-off-outline" : "eye-outline"}
        color="primary"
        size={18}
      />
    </Touchable>
  );
}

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
          <Column style={styles.heading}>
            <DetailText color="onGradientSecondary">{caption}</DetailText>
            <ThemedText role="heading" variant="title" color="onGradient">
              {title}
            </ThemedText>
          </Column>
          <ToneBadge {...getStateBadge(state, t)} />
        </Row>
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
  header: { borderRadius: 0 },
  heading: { flexShrink: 1 },
  details: { padding: SPACING.lg },
  passportRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: -SPACING.md,
  },
});
