import type { ReactElement } from "react";
import { Image } from "react-native";
import { IconTile } from "../../../components";
import { useTheme } from "../../../theme";
import { findCurrencyFlag } from "../currencies";

export function CurrencyFlag({
  currency,
  size = 36,
}: {
  currency: string;
  size?: number;
}): ReactElement {
  const borderColor = useTheme().colors.border;
  const source = findCurrencyFlag(currency);
  if (!source) return <IconTile icon="cash-outline" tone="neutral" size={size} isRound />;
  return (
    <Image
      aria-hidden
      source={source}
      fadeDuration={0}
      style={{ width: size, height: size, borderRadius: size / 2, borderWidth: 1, borderColor }}
    />
  );
}
