import type { ReactElement } from "react";
import {
  ActionLine,
  Card,
  Column,
  Divider,
  ListRow,
  SwipeToDelete,
  type IconAppearance,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { createThemedStyles, SPACING } from "../../../theme";
import { getStateBadge, type DisplayState } from "../filingPresentation";

interface FilingCardProps extends IconAppearance {
  title: string;
  subtitle: string;
  state: DisplayState;
  summary: string;
  hasQrCode: boolean;
  onPress: () => void;
  /** Offered for drafts only. */
  onContinue: () => void;
  /** Offered for drafts only. */
  onDelete: () => void;
}

export function FilingCard({
  state,
  summary,
  hasQrCode,
  onContinue,
  onDelete,
  ...rowProps
}: FilingCardProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const action =
    state === "draft"
      ? { label: t("common.continue"), onPress: onContinue }
      : { label: t(hasQrCode ? "filings.showQrCode" : "filings.open"), onPress: rowProps.onPress };
  const content = (
    <>
      <ListRow {...rowProps} badge={getStateBadge(state, t)} />
      <Column gap="md" style={styles.footer}>
        <Divider />
        <ActionLine text={summary} {...action} />
      </Column>
    </>
  );
  return (
    <Card isFlush style={styles.card}>
      {state === "draft" ? (
        <SwipeToDelete name={rowProps.title} onDelete={onDelete}>
          {content}
        </SwipeToDelete>
      ) : (
        content
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: SPACING.md },
  footer: { paddingHorizontal: 14, paddingBottom: SPACING.md, backgroundColor: colors.surface },
}));
