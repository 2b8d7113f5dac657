import { getJakartaDate, sortByNewest } from "@tiba/core";
import { randomUUID } from "expo-crypto";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import {
  Button,
  Column,
  EmptyState,
  ListBody,
  Notice,
  SectionLabel,
  StackScreen,
  StorageFaultNotices,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation, type StackScreenProps } from "../../../navigation/routes";
import { useFocusedValue } from "../../../navigation/useFocusedValue";
import { describeArrival, FilingCard, getDisplayState } from "../../filings";
import { STEP_NAMES } from "../declarationForm";
import { declarationService, formatFlightNumber, type Declaration } from "../declarations";

interface DeclarationCellProps {
  recordKey: string;
  declaration: Declaration;
  /** Set on the first cell of a section. */
  sectionName?: "upcoming" | "earlier";
}

function summarizeDeclaration(declaration: Declaration, t: TFunction): string {
  const { stepIndex, items, devices } = declaration.form;
  if (declaration.state === "draft")
    return t("declarations.progress", { stepNumber: stepIndex + 1, stepCount: STEP_NAMES.length });
  if (declaration.state === "rejected" && declaration.rejectReason) return declaration.rejectReason;
  const counts = [
    items.length > 0 && t("declarations.itemCount", { count: items.length }),
    devices.length > 0 && t("declarations.deviceCount", { count: devices.length }),
  ];
  return counts.filter(Boolean).join(" · ") || t("declarations.noItems");
}

const DeclarationCell = memo(function DeclarationCell({
  recordKey,
  declaration,
  sectionName,
}: DeclarationCellProps): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  return (
    <Column gap="md">
      {sectionName && <SectionLabel>{t(`declarations.${sectionName}`)}</SectionLabel>}
      <FilingCard
        icon="airplane-outline"
        tone="warning"
        title={formatFlightNumber(declaration.form.flightNo) || t("declarations.detailTitle")}
        subtitle={describeArrival(declaration.form.arrivalDate, { t, locale })}
        state={getDisplayState(declaration)}
        summary={summarizeDeclaration(declaration, t)}
        hasQrCode={declaration.state === "accepted"}
        onPress={() => navigation.navigate("DeclarationDetail", { recordKey })}
        onContinue={() => navigation.navigate("DeclarationWizard", { recordKey })}
        onDelete={() =>
          declarationService.store.deleteWithUndo(recordKey, t("filings.draftDeleted"))
        }
      />
    </Column>
  );
});

function buildCells(declarations: ReadonlyMap<string, Declaration>): DeclarationCellProps[] {
  const currentDate = getJakartaDate();
  const entries = sortByNewest(declarations, ([, declaration]) => declaration.updatedAt);
  const getSectionName = ({ form }: Declaration): string =>
    form.arrivalDate !== "" && form.arrivalDate < currentDate ? "earlier" : "upcoming";
  return (["upcoming", "earlier"] as const).flatMap((sectionName) =>
    entries
      .filter(([, declaration]) => getSectionName(declaration) === sectionName)
      .map(([recordKey, declaration], index) => ({
        recordKey,
        declaration,
        sectionName: index === 0 ? sectionName : undefined,
      })),
  );
}

export function DeclarationListScreen({
  navigation,
}: StackScreenProps<"Declarations">): ReactElement {
  const { t } = useI18n();
  const declarations = useFocusedValue(declarationService.store.useRecords());
  return (
    <StackScreen
      title={t("declarations.title")}
      footer={
        <Button
          icon="add"
          label={t("declarations.new")}
          onPress={() => navigation.navigate("DeclarationWizard", { recordKey: randomUUID() })}
        />
      }
    >
      <ListBody
        header={
          <>
            <StorageFaultNotices />
            <Notice icon="time-outline" tone="primary" message={t("declarations.windowNote")} />
          </>
        }
        data={buildCells(declarations)}
        keyExtractor={(cell) => cell.recordKey}
        renderItem={({ item }) => <DeclarationCell {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon="airplane-outline"
            tone="warning"
            title={t("declarations.empty.title")}
            message={t("declarations.empty.message")}
          />
        }
      />
    </StackScreen>
  );
}
