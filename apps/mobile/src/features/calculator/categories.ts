import type { Locale, TariffRule } from "@tiba/core";
import type { IconName } from "../../components";

export const GENERAL_CATEGORY = "general";

const CATEGORY_ICONS: Record<string, IconName> = {
  books: "book-outline",
  cosmetics: "sparkles-outline",
  watches: "watch-outline",
  bags: "bag-handle-outline",
  textiles: "shirt-outline",
  footwear: "footsteps-outline",
  bicycles: "bicycle-outline",
  ironSteel: "hammer-outline",
};

export function getCategoryIcon(category: string): IconName {
  return CATEGORY_ICONS[category] ?? "cube-outline";
}

export function getCategoryName(category: string, rules: TariffRule[], locale: Locale): string {
  return rules.find((rule) => rule.category === category)?.name?.[locale] ?? category;
}
