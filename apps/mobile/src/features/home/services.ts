import type { ParseKeys } from "i18next";
import type { IconAppearance } from "../../components";
import type { StackNavigation } from "../../navigation/routes";
import { openImeiRegistration } from "../imei";

export interface Service extends IconAppearance {
  titleKey: Extract<
    ParseKeys,
    `${"tracking" | "calculator" | "rates" | "declarations" | "imei" | "documents" | "contact"}.title`
  >;
  openService: (navigation: StackNavigation) => void;
}

export const SERVICES = {
  tracking: {
    titleKey: "tracking.title",
    icon: "cube-outline",
    tone: "primary",
    openService: (navigation) => navigation.navigate("Tabs", { screen: "Track" }),
  },
  calculator: {
    titleKey: "calculator.title",
    icon: "calculator-outline",
    tone: "accent",
    openService: (navigation) => navigation.navigate("Tabs", { screen: "Calculator" }),
  },
  rates: {
    titleKey: "rates.title",
    icon: "swap-horizontal-outline",
    tone: "success",
    openService: (navigation) => navigation.navigate("Rates"),
  },
  declarations: {
    titleKey: "declarations.title",
    icon: "airplane-outline",
    tone: "warning",
    openService: (navigation) => navigation.navigate("Declarations"),
  },
  imei: {
    titleKey: "imei.title",
    icon: "phone-portrait-outline",
    tone: "accent",
    openService: openImeiRegistration,
  },
  documents: {
    titleKey: "documents.title",
    icon: "documents-outline",
    tone: "primary",
    openService: (navigation) => navigation.navigate("Documents"),
  },
  contact: {
    titleKey: "contact.title",
    icon: "headset-outline",
    tone: "success",
    openService: (navigation) => navigation.navigate("Contact"),
  },
} satisfies Record<string, Service>;
