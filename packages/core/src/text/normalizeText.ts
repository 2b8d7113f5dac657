/** Soft hyphen, zero-width and direction marks, which chat apps and PDFs add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Maps full-width forms and dashes to ASCII, drops invisible characters and collapses whitespace. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(UNICODE_DASHES, "-")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns `text` in lower case without diacritics, for comparison in a search. */
export function foldSearchText(text: string): string {
  return normalizeTypedText(text).normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}
