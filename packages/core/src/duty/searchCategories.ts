import { createWordSearch } from "../text/matchSearch";
import type { TariffRule } from "./tariffRule";

/**
 * Returns a search over the names, examples and keywords of `rules` in both languages. When no
 * rule has every word, as for "running shoes", the rules that have any of them match.
 */
export function createCategorySearch(rules: TariffRule[]): (query: string) => TariffRule[] {
  const searchAllWords = createWordSearch(rules, ({ category, name, examples, keywords }) => [
    category,
    ...[name, examples, keywords].flatMap((field) => (field ? [field.en, field.id].flat() : [])),
  ]);
  return (query) => {
    const matchingRules = searchAllWords(query);
    if (matchingRules.length > 0) return matchingRules;
    const words = query.split(/\s+/).filter((word) => word.length > 1);
    return [...new Set(words.flatMap(searchAllWords))];
  };
}
