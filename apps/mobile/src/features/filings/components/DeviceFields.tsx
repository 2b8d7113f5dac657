import { normalizeImei, parseImei } from "@tiba/core";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import {
  AmountField,
  ColumnGrid,
  FormTextField,
  ScanButton,
  type FormTextFieldProps,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { CurrencyButton } from "../../rates";

function ImeiField({
  scanTitle,
  otherName,
  ...fieldProps
}: FormTextFieldProps & { scanTitle: string; otherName: string }): ReactElement {
  const { t } = useI18n();
  const { getValues, setValue, setFocus } = useFormContext();
  const { name } = fieldProps;
  return (
    <FormTextField
      inputMode="numeric"
      dependentNames={[otherName]}
      trailing={
        <ScanButton
          title={scanTitle}
          instruction={t("device.scanInstruction")}
          parseBarcode={parseImei}
          isCertain={(imei) => imei !== normalizeImei(getValues(otherName))}
          onResult={(imei) => setValue(name, imei, { shouldValidate: true })}
          onManualEntry={() => setFocus(name)}
        />
      }
      {...fieldProps}
    />
  );
}

/** The fields of the `DeviceValues` at `path` in the enclosing form. */
export function DeviceFields({ path }: { path: string }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <ImeiField
        name={`${path}.imei1`}
        nextName={`${path}.imei2`}
        otherName={`${path}.imei2`}
        label="IMEI 1"
        hint={t("device.imeiHint")}
        scanTitle={t("device.scan", { name: "IMEI 1" })}
      />
      <ImeiField
        name={`${path}.imei2`}
        nextName={`${path}.brand`}
        otherName={`${path}.imei1`}
        label={t("device.imei2")}
        placeholder={t("device.imei2Placeholder")}
        hint={t("device.imei2Hint")}
        scanTitle={t("device.scan", { name: "IMEI 2" })}
      />
      <ColumnGrid>
        <FormTextField
          name={`${path}.brand`}
          nextName={`${path}.model`}
          label={t("device.brand")}
          autoCapitalize="words"
        />
        <FormTextField
          name={`${path}.model`}
          nextName={`${path}.value`}
          label={t("device.model")}
          autoCapitalize="words"
        />
      </ColumnGrid>
      <AmountField
        name={`${path}.value`}
        label={t("device.value")}
        trailing={<CurrencyButton name={`${path}.currency`} amountNames={[`${path}.value`]} />}
      />
    </>
  );
}
