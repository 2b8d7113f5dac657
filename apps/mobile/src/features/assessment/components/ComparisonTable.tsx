import {
  formatAmount,
  listAssessedLevies,
  type AssessedAmounts,
  type AssessedLevy,
  type DutyEstimate,
} from "@tiba/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card, Divider, Row, ThemedText } from "../../../components";
import { useI18n } from "../../../i18n";
import type { TextVariant } from "../../../theme";

function TableRow({
  cells,
  variant,
  spokenLabel,
}: {
  cells: string[];
  variant: TextVariant;
  spokenLabel?: string;
}): ReactElement {
  return (
    <Row accessible role="group" aria-label={spokenLabel} gap="xs">
      {cells.map((text, index) => (
        <ThemedText
          key={index}
          variant={variant}
          color={index === 2 ? "text" : "secondaryText"}
          isTabular
          maxFontSizeMultiplier={1.2}
          style={[styles.cell, index > 0 && styles.amount]}
        >
          {text}
        </ThemedText>
      ))}
    </Row>
  );
}

export function ComparisonTable({
  estimate,
  assessment,
}: {
  estimate: DutyEstimate;
  assessment: AssessedAmounts;
}): ReactElement {
  const { t, locale } = useI18n();
  const headings = [
    t("comparison.unit"),
    t("comparison.estimateColumn"),
    t("comparison.assessmentColumn"),
  ];

  const estimatedAmounts = {
    ...estimate,
    otherTaxes: 0,
    taxes: estimate.vat + estimate.incomeTax,
    sum: estimate.total,
  };

  function renderLevyRow([name, assessedAmount]: AssessedLevy | ["sum", number]): ReactElement {
    const amounts = [estimatedAmounts[name], assessedAmount];
    const cells = [t(`levies.${name}`), ...amounts.map((amount) => formatAmount(amount, locale))];
    const spokenLabel = `${cells[0]}: ${headings[1]} ${cells[1]}, ${headings[2]} ${cells[2]}`;
    return (
      <TableRow
        key={name}
        cells={cells}
        variant={name === "sum" ? "bodyBold" : "body"}
        spokenLabel={spokenLabel}
      />
    );
  }

  return (
    <Card>
      <TableRow cells={headings} variant="smallBold" />
      {listAssessedLevies(assessment).map(renderLevyRow)}
      <Divider />
      {renderLevyRow(["sum", assessment.total])}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, amount: { textAlign: "right" } });
