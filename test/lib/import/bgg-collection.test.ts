import {
  buildCollectionFile,
  getFindings,
  planFile,
  PRIVATE_HEADER,
  PUBLIC_HEADER,
} from '@test/helpers/import-files';

const MODE_NOTE = 'Result mode was not in the imported file.';

async function convertRows(rows, options) {
  return (await planFile(buildCollectionFile(rows, options))).changes.games;
}

it.each([
  [48, PUBLIC_HEADER, `Sleeved\n\n${MODE_NOTE}`],
  [58, PRIVATE_HEADER, `Sleeved\n\nA gift\n\n${MODE_NOTE}`],
])('reads a file with %d columns', async (columnCount, columns, notes) => {
  const games = await convertRows([{ comment: 'Sleeved', privatecomment: 'A gift' }], { columns });
  expect(columns).toHaveLength(columnCount);
  expect(games).toMatchObject([
    {
      name: 'Azul',
      minPlayers: 2,
      maxPlayers: 4,
      typicalMinutes: 45,
      collectionStatus: 'owned',
      notes,
    },
  ]);
});

it('assumes that the highest score wins, and lists the game to check', async () => {
  const plan = await planFile(buildCollectionFile([{}]));
  expect(plan.changes.games[0].resultMode).toBe('highest');
  expect(getFindings(plan, 'modeAssumed')).toMatchObject([{ subject: 'Azul' }]);
});

it('keeps the name "007" as text', async () => {
  expect(await convertRows([{ objectname: '007' }])).toMatchObject([{ name: '007' }]);
});

it('keeps line breaks and quotes inside a comment', async () => {
  const [game] = await convertRows([{ comment: 'One,\n"two"' }]);
  expect(game.notes).toBe(`One,\n"two"\n\n${MODE_NOTE}`);
});

it('makes one game of several rows, with the first status that any row has', async () => {
  const plan = await planFile(
    buildCollectionFile([{ own: 0, wishlist: 1 }, { objectname: 'Azul DE' }]),
  );
  expect(plan.changes.games).toMatchObject([{ name: 'Azul', collectionStatus: 'owned' }]);
  expect(getFindings(plan, 'gameCopiesMerged')).toMatchObject([{ detail: '2 copies' }]);
});

it.each([
  ['prevowned', 'previously_owned'],
  ['wishlist', 'wishlist'],
  ['preordered', 'wishlist'],
  ['want', 'wishlist'],
  ['wanttobuy', 'wishlist'],
  ['wanttoplay', 'wishlist'],
  ['numplays', 'borrowed'],
  ['fortrade', 'archived'],
])('gives a row with only %s the status %s', async (column, collectionStatus) => {
  expect(await convertRows([{ own: 0, [column]: 1 }])).toMatchObject([{ collectionStatus }]);
});

it('leaves out an expansion', async () => {
  expect(await convertRows([{ itemtype: 'expansion', numplays: 2 }])).toEqual([]);
});

it('counts a play count as left out', async () => {
  const plan = await planFile(buildCollectionFile([{ numplays: 3 }]));
  expect(plan.changes.plays).toEqual([]);
  expect(getFindings(plan, 'playCountOmitted')).toHaveLength(1);
});

it.each([
  [{ maxplaytime: 0, playingtime: 0 }, 30],
  [{ maxplaytime: 0, playingtime: 0, minplaytime: 0 }, 60],
  [{ maxplaytime: '1,200' }, 1200],
  [{ maxplaytime: '1.200' }, 1200],
  [{ maxplaytime: '90.0' }, 90],
])('reads the times %j as %d minutes', async (row, typicalMinutes) => {
  expect(await convertRows([row])).toMatchObject([{ typicalMinutes }]);
});

it('keeps a game with an unreadable number, and lists it to check', async () => {
  const plan = await planFile(buildCollectionFile([{ maxplayers: '#N/A' }]));
  expect(getFindings(plan, 'playerRangeAssumed')).toMatchObject([{ subject: 'Azul' }]);
});

describe('a file that a spreadsheet saved again gives the same result', () => {
  const rows = [
    { comment: 'Line 1; a, b\nLine 2' },
    { objectname: 'Café 7,5', objectid: 7, own: 0 },
  ];
  const original = buildCollectionFile(rows);
  const semicolons = buildCollectionFile(rows, { delimiter: ';' });
  const header = PUBLIC_HEADER.join();

  it.each([
    ['semicolons', semicolons],
    ['tabs', buildCollectionFile(rows, { delimiter: '\t' })],
    ['CRLF', original.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${original}`],
    ['an upper-case header', original.replace(header, header.toUpperCase())],
    ['spaces around headings', original.replace(header, PUBLIC_HEADER.join(' , '))],
    ['spaces inside headings', original.replace('objectname,objectid', 'Object Name,Object ID')],
    ['reordered columns', buildCollectionFile(rows, { columns: [...PUBLIC_HEADER].reverse() })],
    ['empty rows', `\n${original.replace('\n', `\n\n${','.repeat(47)}\n`)}\n\n`],
    ['a title above the header', `My games\n\n${original}`],
    ['a title with commas above semicolons', `Games, all, 2027\n${semicolons}`],
    ['a title in brackets', `[Draft] games\n${original}`],
  ])('%s', async (_name, text) => {
    expect(await planFile(text)).toEqual(await planFile(original));
  });
});

describe('an unusable row is named and does not block the rest', () => {
  const appendLine = (line) => `${buildCollectionFile([{}])}${line}\n`;
  const appendRow = (row) => buildCollectionFile([{}, { objectname: 'Go', objectid: 2, ...row }]);

  it.each([
    [appendRow({ objectname: '' }), 'Row 3', 'Its objectname is empty'],
    [appendRow({ objectid: 'x1' }), 'Go (row 3)', '“x1” is not a valid objectid'],
    [appendRow({ own: 'maybe' }), 'Go (row 3)', '“maybe” is not a valid own'],
    [appendLine('"Go","2"'), 'Go (row 3)', 'The row is incomplete'],
    [appendLine(`Go,2${',1'.repeat(47)}`), 'Go (row 3)', 'More cells than columns'],
  ])('case %#', async (text, subject, detail) => {
    const plan = await planFile(text);
    expect(plan.counts.games.added).toBe(1);
    expect(getFindings(plan, 'unusableRecord')).toMatchObject([{ subject, detail }]);
  });
});
