/** "1,540" or "12.5", with a decimal point in every locale, like the rest of the English text. */
export function formatNumber(value: number): string {
  const [integerPart = '', fractionPart] = String(value).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

/** "1 play" or "1,200 plays". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "40 min", "1 h" or "1 h 15 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** "60%", or "—" if `divisor` is 0. */
export function formatPercentage(dividend: number, divisor: number): string {
  return divisor === 0 ? '—' : `${Math.round((dividend / divisor) * 100)}%`;
}

interface PlayerRange {
  minPlayers: number;
  maxPlayers: number;
}

/** "2–4", or "2" if both bounds are equal. */
export function formatPlayerRange({ minPlayers, maxPlayers }: PlayerRange): string {
  return minPlayers === maxPlayers ? String(minPlayers) : `${minPlayers}–${maxPlayers}`;
}

/** "2–4 players" or "1 player". */
export function describePlayerRange(range: PlayerRange): string {
  return `${formatPlayerRange(range)} ${range.maxPlayers === 1 ? 'player' : 'players'}`;
}

/** "Ann", "Ann and Bo" or "Ann, Bo and Jo". */
export function formatNameList(names: string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** "1st", "2nd", "11th". */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

/** Joins the parts that are present with " · ". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
