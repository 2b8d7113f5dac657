import { formatFullDate, formatRupiah } from "@tiba/core";
import { memo, type ReactElement } from "react";
import {
  Button,
  DetailText,
  EmptyState,
  ListBody,
  ListRow,
  RowGroupCell,
  StackScreen,
  SwipeToDelete,
  ThemedText,
  type RowPosition,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation, type StackScreenProps } from "../../../navigation/routes";
import { getCategoryIcon } from "../categories";
import { describeGoods } from "../describeCalculation";
import { estimateStore, useSavedEstimates, type SavedEstimate } from "../savedEstimates";

const SavedEstimateCell = memo(function SavedEstimateCell({
  savedEstimate,
  ...position
}: RowPosition & { savedEstimate: SavedEstimate }): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const { id, name, savedAt, calculation } = savedEstimate;
  const goodsText = describeGoods(calculation, locale);
  return (
    <RowGroupCell {...position}>
      <SwipeToDelete
        name={name ?? goodsText}
        onDelete={() => estimateStore.deleteWithUndo(id, t("estimate.deleted"))}
      >
        <ListRow
          icon={getCategoryIcon(calculation.input.items[0]?.category ?? "")}
          tone="accent"
          title={name ?? goodsText}
          subtitle={name && goodsText}
          trailing={
            <ThemedText variant="bodyBold" isTabular>
              {formatRupiah(calculation.estimate.total, locale)}
            </ThemedText>
          }
          onPress={() => navigation.navigate("Estimate", { estimateId: id, calculation })}
        >
          <DetailText>{formatFullDate(savedAt, locale)}</DetailText>
        </ListRow>
      </SwipeToDelete>
    </RowGroupCell>
  );
});

export function SavedEstimatesScreen({
  navigation,
}: StackScreenProps<"SavedEstimates">): ReactElement {
  const { t } = useI18n();
  const estimates = useSavedEstimates();
  return (
    <StackScreen title={t("estimate.savedTitle")}>
      <ListBody
        header={estimates.length > 0 && <DetailText>{t("estimate.savedDetail")}</DetailText>}
        data={estimates}
        renderItem={({ item, index }) => (
          <SavedEstimateCell
            savedEstimate={item}
            isFirst={index === 0}
            isLast={index === estimates.length - 1}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bookmarks-outline"
            tone="accent"
            title={t("estimate.noSaved.title")}
            message={t("estimate.noSaved.message")}
          >
            <Button label={t("estimate.noSaved.action")} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
