import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "../../i18n";
import { useStackNavigation } from "../../navigation/routes";
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from "../../theme";
import { ThemedText } from "../content/ThemedText";
import { IconButton } from "../controls/IconButton";
import { DeferredMount } from "./DeferredMount";
import { Row } from "./Flex";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";

interface TitleBarProps {
  title: string;
  leading: ReactNode;
  action?: ReactNode;
}

export function TitleBar({ title, leading, action }: TitleBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
      {leading}
      <ThemedText
        role="heading"
        variant="control"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface StackScreenLayoutProps extends ScreenFrameProps, Omit<TitleBarProps, "leading"> {
  onBack?: () => void;
}

/** A pushed screen: a title bar with Back, a body and an optional footer. */
export function StackScreen({
  title,
  action,
  footer,
  onBack,
  children,
}: StackScreenLayoutProps): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  return (
    <ScreenFrame footer={footer}>
      <TitleBar
        title={title}
        action={action}
        leading={
          <IconButton
            icon="chevron-back"
            color="text"
            label={t("common.goBack")}
            onPress={onBack ?? navigation.goBack}
          />
        }
      />
      <DeferredMount>{children}</DeferredMount>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: 6,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1, fontSize: 17 },
  action: { minWidth: MIN_TOUCH_SIZE },
}));
