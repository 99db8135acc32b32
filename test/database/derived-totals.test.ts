import { createSampleLedger } from '@dev/sample-ledger/create-sample-ledger';
import { insertLedger } from '@dev/sample-ledger/insert-ledger';
import { createTestContext } from '@test/helpers/test-context';

test.each(['player_totals', 'head_to_head_totals'] as const)(
  'deleting all active participants empties %s',
  async (tableName) => {
    const context = await createTestContext();
    await insertLedger(context, createSampleLedger(context.getCurrentTime()));
    const query = context.database.selectFrom(tableName).selectAll();
    expect(await query.execute()).not.toEqual([]);

    await context.database.deleteFrom('active_participants').execute();
    expect(await query.execute()).toEqual([]);
  },
);
