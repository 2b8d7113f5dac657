import { useState, type PropsWithChildren, type ReactElement } from "react";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useI18n } from "../../i18n";
import { createThemedStyles, SPACING } from "../../theme";
import { Icon } from "../content/Icon";
import { ThemedText } from "../content/ThemedText";
import { PressDisabledContext, Touchable } from "./Touchable";

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Names the row in the label of the Delete button. */
  name: string;
  onDelete: () => void;
}

export function SwipeToDelete({ name, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={t("common.deleteNamed", { name })}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash-outline" color="onPrimary" />
          <ThemedText variant="captionBold" color="onPrimary">
            {t("common.delete")}
          </ThemedText>
        </Touchable>
      )}
    >
      {/* A tap on an open row closes it instead of opening its record. */}
      <PressDisabledContext value={isOpen}>{children}</PressDisabledContext>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    minWidth: 60,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.danger,
  },
}));
