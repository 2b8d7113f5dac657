import { MAX_FAMILY_COUNT } from "@tiba/core";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import {
  Card,
  Column,
  DetailText,
  IconTile,
  Notice,
  Row,
  ThemedText,
  Touchable,
  useAnnouncement,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { DeclarationValues } from "../declarationForm";

function StepperButton({
  icon,
  label,
  isDisabled,
  onPress,
}: {
  icon: "add" | "remove";
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <IconTile icon={icon} tone={isDisabled ? "neutral" : "primary"} size={56} isRound />
    </Touchable>
  );
}

export function FamilyStep(): ReactElement {
  const { t } = useI18n();
  const { value: familyCount, onChange } = useController<DeclarationValues, "familyCount">({
    name: "familyCount",
  }).field;
  useAnnouncement(familyCount > 0 ? String(familyCount) : undefined);
  return (
    <>
      <Card>
        <ThemedText variant="bodyBold" isCentered>
          {t("declarations.familyMembers")}
        </ThemedText>
        <Row gap="sm">
          <StepperButton
            icon="remove"
            label={t("declarations.removeFamilyMember")}
            isDisabled={familyCount === 0}
            onPress={() => onChange(familyCount - 1)}
          />
          <Column accessible isFlexible>
            <ThemedText variant="metric" isCentered>
              {familyCount}
            </ThemedText>
          </Column>
          <StepperButton
            icon="add"
            label={t("declarations.addFamilyMember")}
            isDisabled={familyCount === MAX_FAMILY_COUNT}
            onPress={() => onChange(familyCount + 1)}
          />
        </Row>
        <DetailText isCentered>
          {familyCount === 0
            ? t("declarations.travellingAlone")
            : t("declarations.groupSize", { personCount: familyCount + 1 })}
        </DetailText>
      </Card>
      <Notice icon="people-outline" tone="primary" message={t("declarations.familyNote")} />
    </>
  );
}
