import { toPlayInput } from '@/lib/plays/form-values';
import { correctionFormSchema } from '@/schemas/play-form';
import { getPlayHistory } from '@/services/plays/get-play-history';
import { prepareCorrection } from '@/services/plays/prepare-play-form';
import { correctPlay } from '@/services/plays/revise-play';
import { getRecords } from '@test/helpers/backups';
import {
  ANONYMOUS,
  buildBgStatsFile,
  buildBgStatsPlay,
  buildScores,
  importFile,
} from '@test/helpers/import-files';
import { createTestContext } from '@test/helpers/test-context';

const GUEST = { playerRefId: ANONYMOUS.id, score: '5', winner: true };

test.each([
  ['a tie that one player won', { playerScores: buildScores(['9', false], ['9', true]) }],
  ['a winner with the lower score', { playerScores: buildScores(['1', true], ['9', false]) }],
  ['extreme scores', { playerScores: buildScores(['1000000000000', true], ['-0,000001', false]) }],
  ['a lost cooperative result', { scoringSetting: 4, playerScores: buildScores([null, false]) }],
  ['100 inactive guests', { playerScores: Array(100).fill(GUEST) }],
  ['truncated notes', { comments: '🎲 \r\n'.repeat(4000), board: 'Winter' }],
  ['the offset of another zone', { playDate: '2024-03-31T02:30:15+13:45' }],
])(
  'a correction of the duration changes nothing else in an imported play with %s',
  async (_, fields) => {
    const context = await createTestContext();
    await importFile(context, buildBgStatsFile({ plays: [buildBgStatsPlay(fields)] }));
    const [{ playId, snapshot }] = (await getRecords(context)).revisions;

    const initialValues = await prepareCorrection(context, playId);
    const values = correctionFormSchema.parse({
      ...initialValues,
      durationText: '7',
      reason: 'typo',
    });
    await correctPlay(context, playId, toPlayInput(values), values.reason);

    const play = await getPlayHistory(context, playId);
    expect(play.snapshot).toEqual({ ...snapshot, durationMinutes: 7 });
  },
);
