import type * as z from 'zod';

/** Declares one device-local value. Each feature declares its settings beside its schemas. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}
