import { LIMITS } from '@/schemas/limits';

export type ParsedScore =
  { status: 'valid'; value: number } | { status: 'empty' | 'invalid' | 'outOfRange' };

const SCORE_DECIMALS = 6;
const NUMBER = String.raw`(?:\d+(?:\.\d*)?|\.\d+)`;
const SUM_PATTERN = new RegExp(`^[+-]*${NUMBER}(?:[+-]+${NUMBER})*[+-]*$`);
const TERM_PATTERN = new RegExp(`([+-]*)(${NUMBER})`, 'g');

export function roundScore(value: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(SCORE_DECIMALS)) + 0;
}

/**
 * Parses a number or a sum such as `41+22-3`, with a decimal point or comma. A trailing operator
 * is ignored, so a sum keeps its value while it is being typed.
 */
export function parseScore(text: string): ParsedScore {
  const expression = text
    .replace(/[−–]/g, '-')
    .replace(/,/g, '.')
    .split(/([+-])/)
    .map((token) => token.trim())
    .join('');
  if (expression === '') return { status: 'empty' };
  if (!SUM_PATTERN.test(expression)) return { status: 'invalid' };

  let total = 0;
  for (const [, signs = '', digits] of expression.matchAll(TERM_PATTERN)) {
    const isNegative = signs.replaceAll('+', '').length % 2 === 1;
    total += isNegative ? -Number(digits) : Number(digits);
  }
  const isInRange = Math.abs(total) <= LIMITS.scoreMagnitude;
  return isInRange ? { status: 'valid', value: roundScore(total) } : { status: 'outOfRange' };
}

/** Returns null unless `text` is a valid score. */
export function parseScoreOrNull(text: string): number | null {
  const score = parseScore(text);
  return score.status === 'valid' ? score.value : null;
}
