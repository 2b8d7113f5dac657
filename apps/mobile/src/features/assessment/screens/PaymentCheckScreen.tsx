import { useMutation } from "@tanstack/react-query";
import { PAYMENT_METHODS, type PaymentMethod } from "@tiba/core";
import { type ReactElement } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import {
  AmountField,
  Button,
  Card,
  ChoiceRow,
  Column,
  FieldFrame,
  FormTextField,
  IconTile,
  Notice,
  ScrollAnchor,
  ScrollBody,
  StackScreen,
  type IconName,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useLocalizedResolver } from "../../../i18n/useLocalizedResolver";
import { translateFieldError } from "../../../i18n/fieldErrors";
import type { StackScreenProps } from "../../../navigation/routes";
import { VerdictSheet } from "../components/VerdictSheet";
import {
  createPaymentRequestSchema,
  fetchPaymentVerdict,
  type PaymentRequestValues,
} from "../paymentCheck";

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  billingCode: "barcode-outline",
  carrierInvoice: "receipt-outline",
  personalAccount: "wallet-outline",
};

function PaymentMethodField(): ReactElement {
  const { t } = useI18n();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PaymentRequestValues>({ name: "method" });
  return (
    <ScrollAnchor ref={ref}>
      <FieldFrame
        isGroup
        label={t("paymentCheck.method")}
        error={translateFieldError(fieldState.error?.message, t)}
      >
        <Column role="radiogroup" aria-label={t("paymentCheck.method")}>
          {PAYMENT_METHODS.map((method) => (
            <ChoiceRow
              key={method}
              choice={{
                value: method,
                title: t(`paymentCheck.methods.${method}.title`),
                subtitle: t(`paymentCheck.methods.${method}.detail`),
                leading: <IconTile icon={METHOD_ICONS[method]} tone="neutral" />,
              }}
              isSelected={method === value}
              onPress={() => onChange(method)}
            />
          ))}
        </Column>
      </FieldFrame>
    </ScrollAnchor>
  );
}

export function PaymentCheckScreen({ route }: StackScreenProps<"PaymentCheck">): ReactElement {
  const { t } = useI18n();
  const form = useForm({
    resolver: useLocalizedResolver(createPaymentRequestSchema),
    defaultValues: { waybill: route.params?.waybill ?? "", amount: "", method: "" },
  });
  const {
    mutate,
    data: verdict,
    isPending,
    reset,
  } = useMutation({ mutationFn: fetchPaymentVerdict, onMutate: () => Keyboard.dismiss() });

  return (
    <StackScreen
      title={t("paymentCheck.title")}
      footer={
        <Button
          label={t("paymentCheck.submit")}
          isBusy={isPending}
          onPress={form.handleSubmit((request) => mutate(request))}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollBody>
          <Notice icon="shield-outline" tone="primary" message={t("paymentCheck.introduction")} />
          <Card>
            <FormTextField
              name="waybill"
              nextName="amount"
              label={t("tracking.waybillLabel")}
              placeholder={t("paymentCheck.waybillPlaceholder")}
              autoCapitalize="characters"
            />
            <AmountField name="amount" label={t("paymentCheck.amount")} unit="IDR" isLarge />
          </Card>
          <Card>
            <PaymentMethodField />
          </Card>
        </ScrollBody>
      </FormProvider>
      {verdict && <VerdictSheet verdict={verdict} onClose={reset} />}
    </StackScreen>
  );
}
