import type { ReactElement } from "react";
import {
  Card,
  Column,
  DetailText,
  Divider,
  Row,
  StackScreen,
  ThemedText,
  ToneBadge,
  ValueRow,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import { listCalculationSteps } from "../calculationSteps";
import { DisclaimedBody } from "../components/DisclaimedBody";
import { describeSources } from "../describeCalculation";

export function CalculationStepsScreen({
  route,
}: StackScreenProps<"CalculationSteps">): ReactElement {
  const translator = useI18n();
  const { calculation } = route.params;
  return (
    <StackScreen title={translator.t("steps.title")}>
      <DisclaimedBody>
        {listCalculationSteps(calculation, translator).map(
          ({ title, rule, lines, result }, stepIndex) => (
            <Card key={title}>
              <Column gap="xs">
                <Row gap="sm">
                  <ToneBadge tone="accent" label={String(stepIndex + 1)} />
                  <ThemedText role="heading" variant="control">
                    {title}
                  </ThemedText>
                </Row>
                <DetailText>{rule}</DetailText>
              </Column>
              <Column gap="sm">
                {lines.map((line, lineIndex) => (
                  <ValueRow key={lineIndex} {...line} />
                ))}
              </Column>
              <Divider />
              <ValueRow isTotal {...result} />
            </Card>
          ),
        )}
        <DetailText variant="caption" isCentered>
          {describeSources(calculation, translator).join("\n")}
        </DetailText>
      </DisclaimedBody>
    </StackScreen>
  );
}
