import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { generateLedger } from '@dev/sample-ledger/generate-ledger';
import { insertLedger } from '@dev/sample-ledger/insert-ledger';
import { CSV_HEADER, formatCsvRows } from '@/lib/export/format-csv';
import { exportPlays } from '@/services/export/export-plays';
import { correctPlay, voidPlay } from '@/services/plays/revise-play';
import { listFileNames, readFile } from '@test/helpers/files';
import { buildSnapshot, insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

const HEADER =
  '\uFEFFplay_id,played_at,game,result_mode,duration_min,location,player,score,winner,coop_outcome,notes\r\n';

let context;
let game;
let players;

beforeEach(async () => {
  context = await createTestContext();
  game = await insertGame(context);
  players = await insertPlayers(context, 'Éva', 'Bo');
});

async function exportText(format = 'csv') {
  const { location } = await exportPlays(context, { format, uses24HourClock: true });
  return (await readFile(context, location)).toString();
}

function parseRows(text) {
  return parse(text, { bom: true, columns: true, record_delimiter: '\r\n' });
}

async function exportRows() {
  return parseRows(await exportText());
}

it('writes only the header for an empty ledger', async () => {
  expect(await exportText()).toBe(HEADER);
});

it('acceptance 7: quotes a location with a comma and quotes, and ends lines with CRLF', async () => {
  const options = { location: 'Jo\'s, "den"', scores: [12.5, -3] };
  const { playId } = await insertPlay(context, game, players, options);
  const playFields = `${playId},2027-01-10T18:00:00+00:00,Azul,highest,45,"Jo's, ""den"""`;
  expect(await exportText()).toBe(
    `${HEADER}${playFields},Éva,12.5,true,,\r\n${playFields},Bo,-3,false,,\r\n`,
  );
});

it('leaves missing values empty', async () => {
  const options = { resultMode: 'coop', coopOutcome: 'lost', durationMinutes: 0 };
  await insertPlay(context, game, players, options);
  expect((await exportRows())[0]).toMatchObject({
    result_mode: 'coop',
    duration_min: '',
    score: '',
    winner: 'false',
    coop_outcome: 'lost',
  });
});

it.each(['=1+1', '+1', '-1', '@A1', '\tA', '\rA', '=1\n+1'])('keeps %j as text', async (text) => {
  const participants = buildSnapshot(game, players).participants;
  participants[0].nicknameAtPlay = text;
  const options = { gameNameAtPlay: text, location: text, notes: text, participants };
  await insertPlay(context, game, players, options);

  const escapedText = `'${text}`;
  expect((await exportRows())[0]).toMatchObject({
    game: escapedText,
    location: escapedText,
    player: escapedText,
    notes: escapedText,
  });
});

it('is read back to the same text by an independent parser', () => {
  const unit = fc.oneof(
    fc.constantFrom('"', ',', '\r', '\n', ' ', '🎲'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const text = fc.string({ unit }).filter((value) => !/^[=+\-@\t\r]/.test(value));
  fc.assert(
    fc.property(text, text, (location, notes) => {
      const snapshot = { ...buildSnapshot(game, players), location, notes };
      const rows = parseRows(CSV_HEADER + formatCsvRows([{ playId: 'id', snapshot }]));
      expect(rows).toMatchObject([
        { location, notes },
        { location, notes },
      ]);
    }),
    { seed: 4180 },
  );
});

it('orders plays by instant, not by wall-clock time', async () => {
  const times = ['2027-01-10T18:00:00-05:00', '2027-01-10T20:00:00+09:00'];
  for (const playedAt of times) await insertPlay(context, game, [players[0]], { playedAt });
  expect((await exportRows()).map((row) => row.played_at)).toEqual([times[1], times[0]]);
});

it('exports the latest version of active plays only', async () => {
  const corrected = await insertPlay(context, game, [players[0]]);
  const voided = await insertPlay(context, game, [players[1]]);
  await correctPlay(context, corrected.playId, { ...corrected.snapshot, location: 'Club' }, 'typo');
  await voidPlay(context, voided.playId, 'duplicate');
  expect(await exportRows()).toMatchObject([{ play_id: corrected.playId, location: 'Club' }]);
});

it('writes a large ledger in pages, with each play once and in order', async () => {
  context = await createTestContext();
  const size = { playCount: 1100, gameCount: 20, playerCount: 8 };
  const ledger = generateLedger({ ...size, seed: 1, now: context.getCurrentTime() });
  await insertLedger(context, ledger);
  const appendBytes = jest.spyOn(context.files, 'appendBytes');

  const rows = await exportRows();

  const activeIds = ledger.plays.filter(({ status }) => status === 'active').map(({ id }) => id);
  const playIds = rows.map((row) => row.play_id).filter((id, index, ids) => id !== ids[index - 1]);
  const instants = rows.map((row) => Date.parse(row.played_at));
  expect(playIds.sort()).toEqual(activeIds.sort());
  expect(instants).toEqual([...instants].sort((first, second) => first - second));
  expect(appendBytes).toHaveBeenCalledTimes(3);
});

it('writes one block of text for each play', async () => {
  await insertPlay(context, game, players, { playedAt: '2027-01-09T18:00:00+00:00' });
  await insertPlay(context, game, players, { resultMode: 'none' });
  expect((await exportText('text')).split('\n\n')).toEqual([
    'Boxlid plays',
    'Azul\nSat 9 Jan 2027, 18:00 · 45 min\nHighest score wins\n1. Éva: 50 (winner)\n2. Bo: 49',
    'Azul\nSun 10 Jan 2027, 18:00 · 45 min\nNo score\n- Éva\n- Bo\n',
  ]);
});

it('leaves no partial file when a write fails', async () => {
  await insertPlay(context, game, players);
  jest.spyOn(context.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));
  await expect(exportText()).rejects.toThrow('ENOSPC');
  expect(await listFileNames(context, 'temporary')).toEqual([]);
});
