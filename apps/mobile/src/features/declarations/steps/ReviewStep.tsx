import {
  formatFullDate,
  formatWeekdayDate,
  getJakartaDate,
  normalizeIdentifier,
  parseBirthDate,
} from "@tiba/core";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card, Row, SectionLabel, TextButton, ValueRow } from "../../../components";
import { useI18n } from "../../../i18n";
import { getCountryName } from "../../../i18n/countryNames";
import { SPACING } from "../../../theme";
import { LaterArrivalNotice } from "../components/ArrivalDayField";
import { DeclaredDevices, DeclaredGoods } from "../components/DeclaredGoods";
import { TravellerDutyCard } from "../components/TravellerDutyCard";
import { STEP_NAMES, type DeclarationValues, type StepName } from "../declarationForm";
import { formatFlightNumber } from "../declarations";

interface ReviewStepProps {
  onEdit: (stepIndex: number) => void;
}

function ReviewHeading({
  stepName,
  onEdit,
}: ReviewStepProps & { stepName: StepName }): ReactElement {
  const { t } = useI18n();
  const name = t(`declarations.steps.${stepName}.name`);
  return (
    <Row isSpread style={styles.heading}>
      <SectionLabel>{name}</SectionLabel>
      <TextButton
        label={t("common.edit")}
        spokenLabel={t("common.editNamed", { name })}
        onPress={() => onEdit(STEP_NAMES.indexOf(stepName))}
      />
    </Row>
  );
}

export function ReviewStep({ onEdit }: ReviewStepProps): ReactElement {
  const { t, locale } = useI18n();
  const values = useFormContext<DeclarationValues>().getValues();
  const birthDate = parseBirthDate(values.birthDate, getJakartaDate());
  return (
    <>
      <LaterArrivalNotice arrivalDate={values.arrivalDate} />
      <TravellerDutyCard values={values} />
      <ReviewHeading stepName="traveller" onEdit={onEdit} />
      <Card>
        <ValueRow label={t("declarations.fullName")} value={values.fullName.trim()} />
        <ValueRow label={t("filings.passport")} value={normalizeIdentifier(values.passportNo)} />
        <ValueRow
          label={t("declarations.nationality")}
          value={getCountryName(values.nationality, locale)}
        />
        <ValueRow
          label={t("declarations.birthDate")}
          value={
            birthDate.kind === "valid" ? formatFullDate(birthDate.value, locale) : values.birthDate
          }
        />
        <ValueRow
          label={t("declarations.flightNumber")}
          value={formatFlightNumber(values.flightNo)}
        />
        <ValueRow
          label={t("filings.arrivalDate")}
          value={formatWeekdayDate(values.arrivalDate, locale)}
        />
      </Card>
      <ReviewHeading stepName="family" onEdit={onEdit} />
      <Card>
        <ValueRow label={t("declarations.familyMembers")} value={String(values.familyCount)} />
      </Card>
      <ReviewHeading stepName="goods" onEdit={onEdit} />
      <DeclaredGoods declaration={values} />
      <ReviewHeading stepName="devices" onEdit={onEdit} />
      <DeclaredDevices declaration={values} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: "baseline",
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.lg,
    paddingRight: 6,
  },
});
