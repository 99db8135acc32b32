import { groupByKey } from '@/lib/arrays';
import { formatDay } from '@/lib/format-dates';
import { formatCount, joinDetails } from '@/lib/format-values';
import { getWallClockDay } from '@/lib/timestamps';

import type {
  AdjustmentKind,
  AssumptionKind,
  Finding,
  FindingKind,
  OmissionKind,
} from './findings';
import type { ImportFormat } from './import-source';

export const IMPORT_FORMAT_LABELS: Record<ImportFormat, string> = {
  bgStatsExport: 'BG Stats export',
  bgStatsPlayFile: 'BG Stats play file',
  bggCollection: 'BoardGameGeek collection',
};

/** The title is the count of `noun`, followed by `predicate`. */
type Wording = [noun: string, predicate: string, explanation: string];

const OMISSIONS: Record<OmissionKind, Wording> = {
  unusableRecord: ['record', 'that can’t be used', 'The rest of the file is not affected.'],
  expansionOmitted: [
    'expansion',
    '',
    'Left out so that Tonight only offers games that play on their own.',
  ],
  playerOmitted: ['player', 'without new plays', 'Players arrive with their first play.'],
  playCountOmitted: ['play count', '', 'The file has no dates or results for these plays.'],
};

const ASSUMPTIONS: Record<AssumptionKind, Wording> = {
  modeAssumed: [
    'game',
    'set to highest score wins',
    'The file doesn’t say how games are won. You can change this in each game.',
  ],
  playerRangeAssumed: ['game', 'without a player range', 'Taken from the game’s plays, or 2 to 4.'],
  minutesAssumed: ['game', 'without a typical time', 'Taken from the game’s plays, or 60 minutes.'],
};

const ADJUSTMENTS: Record<AdjustmentKind, Wording> = {
  playUnscored: [
    'play',
    'set to no score',
    'Scores are missing or the result doesn’t fit the game’s mode. The recorded winners are kept.',
  ],
  playDetailsInNotes: [
    'play',
    'with added notes',
    'Teams, variants, expansions and scores that don’t decide the winner.',
  ],
  playWithGuests: ['play', 'with guests', 'Unnamed players become Guest 1, Guest 2 and so on.'],
  playVoided: [
    'ignored play',
    'voided',
    'Voided plays don’t count in summaries. You can restore them.',
  ],
  gameMatched: ['game', 'matched by name', 'Plays go to the game that is already here.'],
  gameModeSet: [
    'game',
    'given the file’s result mode',
    'Your collection file had none, so highest score was assumed.',
  ],
  gameCopiesMerged: ['game', 'with several copies', 'Boxlid keeps one entry for each game.'],
  expansionArchived: [
    'expansion',
    'archived',
    'The plays are kept, and Tonight leaves archived games out.',
  ],
  playerMatched: ['player', 'matched by name', 'Plays go to the player who is already here.'],
  playerRenamed: ['player', 'given a number', 'Someone else has the same name.'],
  numberLimited: [
    'record',
    'with a number out of range',
    'A game takes 1 to 20 players, and a time is at most 24 hours.',
  ],
  textTruncated: ['record', 'with shortened text', 'A name, location or note is too long.'],
};

export interface FindingGroup {
  kind: FindingKind;
  title: string;
  explanation: string;
  findings: Finding[];
}

export interface FindingSection {
  title: 'Left out' | 'Adjusted' | 'To check';
  groups: FindingGroup[];
}

/** Groups `findings` for the preview. Sections and groups without findings are omitted. */
export function describeFindings(findings: Finding[]): FindingSection[] {
  const findingsByKind = groupByKey(findings, ({ kind }) => kind);
  const toGroups = (wordings: Partial<Record<FindingKind, Wording>>): FindingGroup[] =>
    (Object.entries(wordings) as [FindingKind, Wording][]).flatMap(
      ([kind, [noun, predicate, explanation]]) => {
        const kindFindings = findingsByKind.get(kind);
        if (!kindFindings) return [];
        const title = `${formatCount(kindFindings.length, noun)} ${predicate}`.trimEnd();
        return [{ kind, title, explanation, findings: kindFindings }];
      },
    );

  const sections: FindingSection[] = [
    { title: 'Left out', groups: toGroups(OMISSIONS) },
    { title: 'Adjusted', groups: toGroups(ADJUSTMENTS) },
    { title: 'To check', groups: toGroups(ASSUMPTIONS) },
  ];
  return sections.filter(({ groups }) => groups.length > 0);
}

/** Returns the day of a play and the finding's detail. It may be empty. */
export function formatFindingDetail({ playedAt, detail }: Finding, now: Date): string {
  return joinDetails(playedAt && formatDay(getWallClockDay(playedAt), now), detail);
}
