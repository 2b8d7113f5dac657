import { MAX_DECLARED_ITEM_COUNT } from "@tiba/core";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import {
  AmountField,
  Card,
  Column,
  DetailText,
  FieldFrame,
  FormTextField,
  Pill,
  PillGroup,
  ScrollAnchor,
  ThemedText,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { translateFieldError } from "../../../i18n/fieldErrors";
import { CurrencyButton } from "../../rates";
import { EntryList } from "../components/EntryList";
import { EMPTY_ITEM, type DeclarationValues } from "../declarationForm";

function ItemFields({ path }: { path: string }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <FormTextField
        name={`${path}.description`}
        nextName={`${path}.quantity`}
        label={t("declarations.description")}
        placeholder={t("declarations.descriptionPlaceholder")}
      />
      <FormTextField
        name={`${path}.quantity`}
        nextName={`${path}.value`}
        label={t("declarations.quantity")}
        inputMode="numeric"
        selectTextOnFocus
      />
      <AmountField
        name={`${path}.value`}
        label={t("declarations.unitValue")}
        trailing={<CurrencyButton name={`${path}.currency`} amountNames={[`${path}.value`]} />}
      />
    </>
  );
}

function YesNoQuestion({ name }: { name: "restrictedGoods" | "cashOverLimit" }): ReactElement {
  const { t } = useI18n();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<DeclarationValues, typeof name>({ name });
  const question = t(`declarations.${name}.question`);
  return (
    <ScrollAnchor ref={ref}>
      <Card>
        <Column gap="xs">
          <ThemedText variant="bodyBold">{question}</ThemedText>
          <DetailText>{t(`declarations.${name}.detail`)}</DetailText>
        </Column>
        <FieldFrame
          error={translateFieldError(fieldState.error?.message, t)}
          hint={value ? t("declarations.redChannelHint") : undefined}
        >
          <PillGroup label={question}>
            {[true, false].map((option) => (
              <Pill
                key={String(option)}
                isFlexible
                icon={option === value ? "checkmark" : undefined}
                label={t(option ? "common.yes" : "common.no")}
                isSelected={option === value}
                onPress={() => onChange(option)}
              />
            ))}
          </PillGroup>
        </FieldFrame>
      </Card>
    </ScrollAnchor>
  );
}

export function GoodsStep(): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <DetailText>{t("declarations.goodsIntro")}</DetailText>
      <EntryList
        name="items"
        maxCount={MAX_DECLARED_ITEM_COUNT}
        limitNotice={
          <DetailText>
            {t("declarations.itemLimit", { maxCount: MAX_DECLARED_ITEM_COUNT })}
          </DetailText>
        }
        addLabel={t("declarations.addItem")}
        sheetTitle={t("declarations.item")}
        emptyEntry={EMPTY_ITEM}
        Fields={ItemFields}
      />
      <YesNoQuestion name="restrictedGoods" />
      <YesNoQuestion name="cashOverLimit" />
    </>
  );
}
