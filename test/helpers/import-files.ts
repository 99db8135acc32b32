import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertImportText } from '@/lib/import/convert-import-text';
import type { FindingKind } from '@/lib/import/findings';
import { planImport, type ImportPlan } from '@/lib/import/plan-import';
import type { LedgerRecords } from '@/schemas/ledger';
import { importSource, previewImport } from '@/services/import/import-file';
import type { ServiceContext } from '@/services/service-context';

import { writePickedFile } from './files';
import { generateTestId } from './test-context';

type Fields = Record<string, unknown>;

export const ANN = { id: 1, uuid: 'aaaaaaaa-0000-4000-8000-000000000001', name: 'Ann' };
export const BO = { id: 2, uuid: 'aaaaaaaa-0000-4000-8000-000000000002', name: 'Bo' };
export const JO = { id: 3, uuid: 'aaaaaaaa-0000-4000-8000-000000000003', name: 'Jo' };
export const ANONYMOUS = { id: 9, uuid: generateTestId(), name: 'Anonym', isAnonymous: true };

export function buildBgStatsGame(overrides: Fields = {}) {
  return {
    id: 1,
    uuid: generateTestId(),
    name: 'Azul',
    bggId: 230802,
    modificationDate: '2024-01-05 09:00:00',
    cooperative: false,
    noPoints: false,
    highestWins: true,
    minPlayerCount: 2,
    maxPlayerCount: 4,
    minPlayTime: 30,
    maxPlayTime: 45,
    copies: [{ statusOwned: true }],
    ...overrides,
  };
}

/** Takes one `[score, winner]` pair for each of Ann, Bo and Jo. */
export function buildScores(...results: [score: unknown, winner: boolean][]) {
  return results.map(([score, winner], index) => ({ playerRefId: index + 1, score, winner }));
}

export function buildBgStatsPlay(overrides: Fields = {}) {
  return {
    uuid: generateTestId(),
    gameRefId: 1,
    playDate: '2024-03-09 20:15:00',
    entryDate: '2024-03-09 21:00:00',
    modificationDate: '2024-03-11 08:00:00',
    durationMin: 40,
    scoringSetting: 0,
    playerScores: buildScores(['20', true], ['10', false]),
    ...overrides,
  };
}

export function buildBgStatsFile(overrides: Fields = {}) {
  return JSON.stringify({
    games: [buildBgStatsGame()],
    players: [ANN, BO, JO, ANONYMOUS],
    plays: [buildBgStatsPlay()],
    ...overrides,
  });
}

const LEADING_COLUMNS =
  'objectname,objectid,rating,numplays,weight,own,fortrade,want,wanttobuy,wanttoplay,prevowned,preordered,wishlist,wishlistpriority,wishlistcomment,comment,conditiontext,haspartslist,wantpartslist,collid,baverage,average,avgweight,rank,numowned,objecttype,originalname,minplayers,maxplayers,playingtime,maxplaytime,minplaytime,yearpublished,bggrecplayers,bggbestplayers,bggrecagerange,bgglanguagedependence,publisherid,imageid,year,language,other,itemtype,barcode';
const PRIVATE_COLUMNS =
  'pricepaid,pp_currency,currvalue,cv_currency,acquisitiondate,acquiredfrom,quantity,privatecomment,invlocation,invdate';
const VERSION_COLUMNS =
  'version_publishers,version_languages,version_yearpublished,version_nickname';

export const PUBLIC_HEADER = [LEADING_COLUMNS, VERSION_COLUMNS].join().split(',');
export const PRIVATE_HEADER = [LEADING_COLUMNS, PRIVATE_COLUMNS, VERSION_COLUMNS].join().split(',');

const DEFAULT_ROW: Fields = {
  objectname: 'Azul',
  objectid: 230802,
  numplays: 0,
  own: 1,
  wishlistpriority: 3,
  minplayers: 2,
  maxplayers: 4,
  playingtime: 45,
  maxplaytime: 45,
  minplaytime: 30,
  itemtype: 'standalone',
};

export function buildCollectionFile(
  rows: Fields[],
  { columns = PUBLIC_HEADER, delimiter = ',' } = {},
) {
  const lines = rows.map((row) =>
    columns
      .map((column) => String(row[column] ?? DEFAULT_ROW[column] ?? ''))
      .map((value) => `"${value.replaceAll('"', '""')}"`)
      .join(delimiter),
  );
  return `${[columns.join(delimiter), ...lines].join('\n')}\n`;
}

export async function planFile(text: string, ledger: Partial<LedgerRecords> = {}) {
  const reporter = { reportProgress: async () => {} };
  const source = await convertImportText(reporter, text);
  return planImport(reporter, source, {
    games: [],
    players: [],
    plays: [],
    revisions: [],
    ...ledger,
  });
}

export function getFindings({ findings }: Pick<ImportPlan, 'findings'>, kind: FindingKind) {
  return findings.filter((finding) => finding.kind === kind);
}

export async function previewImportFile(context: ServiceContext, content: string | Uint8Array) {
  const preview = await previewImport(context, await writePickedFile(context, content));
  if (preview === 'backup') throw new Error('content was recognized as a backup');
  return preview;
}

export async function importFile(context: ServiceContext, content: string | Uint8Array) {
  return importSource(context, (await previewImportFile(context, content)).source);
}

export function getFixturePath(name: string) {
  return join(__dirname, '../fixtures/import', name);
}

export function readFixture(name: string) {
  return readFileSync(getFixturePath(name));
}
