import { countCodePoints, truncateText } from '@/lib/text';

import type { ReportFinding } from './findings';

export function limitNumber(value: number, maxValue: number, report: ReportFinding): number {
  if (value > maxValue) report('numberLimited', `${value} became ${maxValue}`);
  return Math.min(value, maxValue);
}

export function limitText(text: string, maxLength: number, report?: ReportFinding): string {
  const limitedText = truncateText(text, maxLength);
  if (limitedText !== text) report?.('textTruncated');
  return limitedText.trimEnd();
}

/** Appends `lines` to `comments`. If the result is too long, `comments` is truncated first. */
export function composeNotes(
  comments: string,
  lines: string[],
  maxLength: number,
  report: ReportFinding,
): string {
  const appendix = limitText(lines.join('\n'), maxLength, report);
  if (appendix === '') return limitText(comments, maxLength, report);

  const separator = '\n\n';
  const remainingLength = Math.max(0, maxLength - countCodePoints(appendix) - separator.length);
  return [limitText(comments, remainingLength, report), appendix].filter(Boolean).join(separator);
}
