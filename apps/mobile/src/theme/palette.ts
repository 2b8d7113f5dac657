export type Tone = "primary" | "success" | "warning" | "danger" | "accent" | "neutral";

export interface Theme {
  scheme: "light" | "dark";
  colors: Record<
    | Tone
    | "background"
    | "surface"
    | "border"
    | "inputBorder"
    | "text"
    | "secondaryText"
    | "headerTint"
    | "onPrimary"
    | "onGradient"
    | "onGradientSecondary",
    string
  >;
  /** The background on which each tone's colour has a contrast of at least 4.5:1. */
  tints: Record<Tone, string>;
  cardShadow: string;
}

export type ColorName = keyof Theme["colors"];

const GRADIENT_TEXT_COLORS = { onGradient: "#FFFFFF", onGradientSecondary: "#F2F7FF" };

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: {
    scheme: "light",
    colors: {
      ...GRADIENT_TEXT_COLORS,
      background: "#F8FAFC",
      surface: "#FFFFFF",
      border: "#E2E8F0",
      inputBorder: "#8592A6",
      text: "#0F172A",
      secondaryText: "#526077",
      headerTint: "#DFEBFF",
      onPrimary: "#FFFFFF",
      primary: "#0B5CE0",
      success: "#11713F",
      warning: "#9A4A06",
      danger: "#C02233",
      accent: "#6D28D9",
      neutral: "#475569",
    },
    tints: {
      primary: "#E8F1FF",
      success: "#E5F6EC",
      warning: "#FFF3DC",
      danger: "#FDECEC",
      accent: "#F1EBFF",
      neutral: "#EEF2F7",
    },
    cardShadow: "0px 2px 8px rgba(15, 23, 42, 0.05)",
  },
  dark: {
    scheme: "dark",
    colors: {
      ...GRADIENT_TEXT_COLORS,
      background: "#0D131D",
      surface: "#172030",
      border: "#273349",
      inputBorder: "#66758E",
      text: "#EDF2F9",
      secondaryText: "#A3B0C4",
      headerTint: "#16294A",
      onPrimary: "#08182F",
      primary: "#7AB2FF",
      success: "#57D99A",
      warning: "#FBC04A",
      danger: "#FF8D8D",
      accent: "#C4B5FD",
      neutral: "#B7C2D3",
    },
    tints: {
      primary: "#182C4C",
      success: "#143024",
      warning: "#33280F",
      danger: "#391A1F",
      accent: "#282045",
      neutral: "#212C3F",
    },
    cardShadow: "0px 2px 8px rgba(0, 0, 0, 0.2)",
  },
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  primaryGradient: ["#1268EE", "#0A3C9C"],
  navyGradient: ["#123A6C", "#0B1F3A"],
  chartSeries: { duty: "#4C94FF", vat: "#A78BFA", incomeTax: "#FFC53D" },
  mark: { tile: "#0B5CE0", lid: "#FFC53D", leftSide: "#FFFFFF", rightSide: "#BFD8FF" },
  qrCode: { module: "#0F172A", background: "#FFFFFF" },
  backdrop: "rgba(6, 11, 20, 0.6)",
} as const;
