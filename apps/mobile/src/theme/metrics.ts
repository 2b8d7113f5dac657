import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = { Figtree_500Medium, Figtree_700Bold, Figtree_800ExtraBold };

const MEDIUM = "Figtree_500Medium";
const BOLD = "Figtree_700Bold";
const EXTRA_BOLD = "Figtree_800ExtraBold";

export const TEXT_VARIANTS = {
  metric: { fontFamily: EXTRA_BOLD, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  control: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: BOLD, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { tile: 12, control: 14, card: 16, primaryCard: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
