import { foldSearchText } from "./normalizeText";

/** Returns the folded words of `text`, each preceded by one space. */
function joinWords(text: string): string {
  return ` ${foldSearchText(text)}`.replace(/[\s,.()'’-]+/g, " ");
}

/** Indexes `entries` and returns a search for those in which each query word starts a word. */
export function createWordSearch<Entry>(
  entries: Entry[],
  getSearchTexts: (entry: Entry) => string[],
): (query: string) => Entry[] {
  const indexedEntries = entries.map((entry) => ({
    entry,
    words: joinWords(getSearchTexts(entry).join(" ")),
  }));
  return (query) => {
    const queryWords = joinWords(query).split(" ");
    return indexedEntries
      .filter(({ words }) => queryWords.every((queryWord) => words.includes(` ${queryWord}`)))
      .map(({ entry }) => entry);
  };
}
