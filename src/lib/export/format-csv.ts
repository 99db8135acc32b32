import Papa from 'papaparse';

import type { PlayRevision } from '@/schemas/play';

export const CSV_COLUMNS = [
  'play_id',
  'played_at',
  'game',
  'result_mode',
  'duration_min',
  'location',
  'player',
  'score',
  'winner',
  'coop_outcome',
  'notes',
] as const;

type CsvRow = Record<(typeof CSV_COLUMNS)[number], string | number | boolean | null>;

const LINE_END = '\r\n';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Without the byte order mark, Excel garbles accented names. */
export const CSV_HEADER = `\uFEFF${CSV_COLUMNS.join(',')}${LINE_END}`;

function toRows({ playId, snapshot }: PlayRevision): CsvRow[] {
  return snapshot.participants.map((participant) => ({
    play_id: playId,
    played_at: snapshot.playedAt,
    game: snapshot.gameNameAtPlay,
    result_mode: snapshot.resultMode,
    duration_min: snapshot.durationMinutes || null,
    location: snapshot.location,
    player: participant.nicknameAtPlay,
    score: participant.score,
    winner: participant.isWinner,
    coop_outcome: snapshot.coopOutcome,
    notes: snapshot.notes,
  }));
}

/** Returns one RFC 4180 row for each participant. `revisions` must not be empty. */
export function formatCsvRows(revisions: PlayRevision[]): string {
  const rowsText = Papa.unparse(revisions.flatMap(toRows), {
    columns: [...CSV_COLUMNS],
    header: false,
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
  });
  return rowsText + LINE_END;
}
