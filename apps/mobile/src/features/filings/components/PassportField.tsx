import type { ReactElement } from "react";
import { FormTextField } from "../../../components";
import { useI18n } from "../../../i18n";

export function PassportField({ nextName }: { nextName?: string }): ReactElement {
  const { t } = useI18n();
  return (
    <FormTextField
      name="passportNo"
      nextName={nextName}
      label={t("filings.passportNumber")}
      autoCapitalize="characters"
      autoComplete="off"
    />
  );
}
