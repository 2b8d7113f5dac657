import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Card,
  Column,
  ColumnGrid,
  IconTile,
  ThemedText,
  Touchable,
  useIsNarrow,
} from "../../components";
import { useI18n } from "../../i18n";
import { useStackNavigation } from "../../navigation/routes";
import { SPACING } from "../../theme";
import { SERVICES, type Service } from "./services";

const TILE_ROWS = [
  { layout: "half", services: [SERVICES.tracking, SERVICES.calculator] },
  { layout: "half", services: [SERVICES.rates, SERVICES.declarations] },
  { layout: "third", services: [SERVICES.imei, SERVICES.documents, SERVICES.contact] },
] as const;
const MIN_GRID_WIDTH = 300;

function ServiceTile({
  service,
  layout,
}: {
  service: Service;
  layout: "full" | "half" | "third";
}): ReactElement {
  const isVertical = layout === "third";
  const { t } = useI18n();
  const navigation = useStackNavigation();
  return (
    <Touchable onPress={() => service.openService(navigation)} style={styles.growing}>
      <Card style={[styles.growing, isVertical ? styles.verticalTile : styles.horizontalTile]}>
        <IconTile icon={service.icon} tone={service.tone} size={useIsNarrow() ? 32 : 40} />
        <ThemedText
          variant="smallBold"
          isCentered={isVertical}
          style={layout === "half" && styles.halfLabel}
        >
          {t(service.titleKey)}
        </ThemedText>
      </Card>
    </Touchable>
  );
}

export function ServiceTiles(): ReactElement {
  const isStacked = useIsNarrow(MIN_GRID_WIDTH);
  return (
    <Column gap="sm">
      {TILE_ROWS.map(({ layout, services }, rowIndex) => (
        <ColumnGrid key={rowIndex} gap="sm" minWidth={MIN_GRID_WIDTH}>
          {services.map((service) => (
            <ServiceTile
              key={service.titleKey}
              service={service}
              layout={isStacked ? "full" : layout}
            />
          ))}
        </ColumnGrid>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  horizontalTile: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
  },
  verticalTile: {
    alignItems: "center",
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: SPACING.xs,
  },
  halfLabel: { fontSize: 14, maxWidth: 100 },
});
