const FORBIDDEN_CHARACTERS = /[\u0000\uFEFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

/** Letters with a stroke or a ligature, which Unicode decomposition leaves unchanged. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', '’': "'" };
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/**
 * Returns well-formed Unicode without U+0000, at which iOS truncates bound SQL text, and without
 * U+FEFF, which the streaming JSON parser drops and which would therefore break backup checksums.
 */
export function sanitizeText(text: string): string {
  return text.toWellFormed().replace(FORBIDDEN_CHARACTERS, '');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePoints: number): string {
  return text.length <= maxCodePoints ? text : Array.from(text).slice(0, maxCodePoints).join('');
}

/** Returns the key under which two names are equal: normalized and case-folded, accents kept. */
export function toIdentityKey(text: string): string {
  // JavaScript has no case folding. The round trip maps ẞ and ß to "ss"; ς needs its own rule.
  const foldedText = text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return foldedText.replace(/ς/g, 'σ').normalize('NFKC').trim();
}

/** Returns the key for searching and sorting: the identity key without accents. */
export function toSearchKey(text: string): string {
  return toIdentityKey(sanitizeText(text))
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Compares by UTF-16 code unit, so the order is independent of the device's locale. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
