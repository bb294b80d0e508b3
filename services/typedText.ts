/** Drops the invisible characters that come with copied text, and the space around it. */
export const cleanTyped = (text: string): string =>
  text.replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '').trim();

/** Smart punctuation turns two hyphens inside a key or an id into a dash. */
export const restoreHyphens = (text: string): string => text.replace(/(?<=[\w/-])[—–](?=[\w-])/g, '--');

/** Letters that Unicode does not split into a plain letter and a mark. */
const PLAIN_SPELLING: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};

/** Lower case without accents, so that "jose" finds "José" and "lukasz" finds "Łukasz". */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_SPELLING[letter] ?? letter);
}

/** Keeps the items whose folded text holds every word of the query. */
export function search<T>(items: T[], query: string, foldedTextOf: (item: T) => string): T[] {
  const words = foldText(cleanTyped(query)).split(/\s+/).filter(Boolean);
  return words.reduce((kept, word) => kept.filter((item) => foldedTextOf(item).includes(word)), items);
}
