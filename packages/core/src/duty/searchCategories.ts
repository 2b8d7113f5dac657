import { createWordSearch } from "../text/matchSearch";
import type { IsoDate } from "../time/calendar";
import { findTariffRule, type TariffRule } from "./tariffRule";

/** Returns the rule in force for each category, in the order of `rules`. */
export function listEffectiveRules(rules: TariffRule[], calculationDate: IsoDate): TariffRule[] {
  const categories = new Set(rules.map((rule) => rule.category));
  return [...categories].flatMap(
    (category) => findTariffRule(rules, category, calculationDate) ?? [],
  );
}

/** Returns a search over the names, examples and keywords of `rules` in both languages. */
export function createCategorySearch(rules: TariffRule[]): (query: string) => TariffRule[] {
  return createWordSearch(rules, ({ category, name, examples, keywords }) => [
    category,
    ...[name, examples, keywords].flatMap((field) => (field ? [field.en, field.id].flat() : [])),
  ]);
}
