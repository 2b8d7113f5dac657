import { formatFullDate, getJakartaDate, parseBirthDate } from "@tiba/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Card, FormTextField } from "../../../components";
import { useI18n } from "../../../i18n";
import { PassportField } from "../../filings";
import { ArrivalDayField } from "../components/ArrivalDayField";
import { NationalityField } from "../components/NationalityField";
import type { DeclarationValues } from "../declarationForm";

/** Adds the slashes of DD/MM/YYYY as digits are typed, because the number pad has none. */
function insertDateSeparators(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, "$1/$2").replace(/^(\d{2}\/\d{2})(\d+)$/, "$1/$2");
}

function BirthDateField(): ReactElement {
  const { t, locale } = useI18n();
  const birthDate = parseBirthDate(
    useWatch<DeclarationValues, "birthDate">({ name: "birthDate" }),
    getJakartaDate(),
  );
  return (
    <FormTextField
      name="birthDate"
      nextName="flightNo"
      label={t("declarations.birthDate")}
      placeholder={t("declarations.birthDatePlaceholder")}
      hint={birthDate.kind === "valid" ? formatFullDate(birthDate.value, locale) : undefined}
      inputMode="numeric"
      formatText={insertDateSeparators}
    />
  );
}

export function TravellerStep(): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <Card>
        <PassportField nextName="fullName" />
        <FormTextField
          name="fullName"
          label={t("declarations.fullName")}
          placeholder={t("declarations.fullNamePlaceholder")}
          autoCapitalize="words"
          autoComplete="name"
        />
        <NationalityField />
        <BirthDateField />
      </Card>
      <Card>
        <FormTextField
          name="flightNo"
          label={t("declarations.flightNumber")}
          placeholder={t("declarations.flightPlaceholder")}
          autoCapitalize="characters"
        />
        <ArrivalDayField />
      </Card>
    </>
  );
}
