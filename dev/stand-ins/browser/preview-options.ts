import * as z from 'zod';

import { LEDGER_SIZES } from '../../sample-ledger/generate-sized-ledger';
import { FEEDBACK_OUTCOMES } from '../fake-feedback-sender';

const previewOptionsSchema = z.object({
  ledger: z.enum(['empty', 'sample', ...LEDGER_SIZES]).optional(),
  /** Applies to the medium and the large ledger. */
  seed: z.coerce.number().int().nonnegative().default(1),
  feedback: z.enum(FEEDBACK_OUTCOMES).default('success'),
  camera: z.literal('denied').optional(),
  storage: z.literal('full').optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success) throw new Error(`Invalid query parameter: ${z.prettifyError(result.error)}`);
  return result.data;
}
