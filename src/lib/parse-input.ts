import type * as z from 'zod';

import { AppError } from './errors';

/** Parses with a form schema, whose messages are written for users. Throws the first of them. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldName = issue?.path.join('.');
  throw new AppError(`Invalid ${fieldName}: ${issue?.message}`, {
    userMessage: issue?.message ?? 'Check what you entered.',
    fieldName,
  });
}
