import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import {
  Button,
  Column,
  DetailText,
  DoubleTapGuard,
  FieldMessage,
  Row,
  ScrollBody,
  StackScreen,
  StepBar,
  ThemedText,
  useAnnouncement,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import { SubmitFooter } from "../components/SubmitFooter";
import { STEP_NAMES } from "../declarationForm";
import { useDeclarationWizard } from "../hooks/useDeclarationWizard";
import { DevicesStep } from "../steps/DevicesStep";
import { FamilyStep } from "../steps/FamilyStep";
import { GoodsStep } from "../steps/GoodsStep";
import { ReviewStep } from "../steps/ReviewStep";
import { TravellerStep } from "../steps/TravellerStep";

export function DeclarationWizardScreen({
  route,
  navigation,
}: StackScreenProps<"DeclarationWizard">): ReactElement {
  const { t } = useI18n();
  const {
    form,
    stepIndex,
    stepName,
    isDraftSaved,
    isSubmitting,
    submissionError,
    openStep,
    editStep,
    completeStep,
    submitDeclaration,
  } = useDeclarationWizard(route.params.recordKey);
  const progressText = t("declarations.progress", {
    stepNumber: stepIndex + 1,
    stepCount: STEP_NAMES.length,
  });
  const question = t(`declarations.steps.${stepName}.question`);
  useAnnouncement(`${progressText}. ${question}`);

  const backButton = stepIndex > 0 && (
    <Button isSecondary label={t("common.back")} onPress={() => openStep(stepIndex - 1)} />
  );
  const footer =
    stepName === "review" ? (
      <SubmitFooter
        backButton={backButton}
        isSubmitting={isSubmitting}
        error={submissionError}
        onSubmit={submitDeclaration}
      />
    ) : (
      <>
        {backButton}
        <Button label={t("common.continue")} onPress={completeStep} />
      </>
    );

  return (
    <StackScreen
      title={t("declarations.new")}
      footer={<DoubleTapGuard key={stepName}>{footer}</DoubleTapGuard>}
      onBack={() => navigation.popTo("Declarations")}
    >
      <FormProvider {...form}>
        <ScrollBody key={stepName}>
          <Column gap="sm">
            <StepBar label={progressText} stepCount={STEP_NAMES.length} currentIndex={stepIndex} />
            <Row isSpread isWrapping gap="xs">
              <DetailText>{`${progressText} · ${t(`declarations.steps.${stepName}.name`)}`}</DetailText>
              {isDraftSaved === true && (
                <FieldMessage icon="checkmark" tone="success" text={t("filings.draftSaved")} />
              )}
              {isDraftSaved === false && (
                <FieldMessage icon="alert-circle" tone="danger" text={t("filings.draftNotSaved")} />
              )}
            </Row>
            <ThemedText role="heading" variant="title">
              {question}
            </ThemedText>
          </Column>
          {stepName === "traveller" && <TravellerStep />}
          {stepName === "family" && <FamilyStep />}
          {stepName === "goods" && <GoodsStep />}
          {stepName === "devices" && <DevicesStep />}
          {stepName === "review" && <ReviewStep onEdit={editStep} />}
        </ScrollBody>
      </FormProvider>
    </StackScreen>
  );
}
