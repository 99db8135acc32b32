import * as z from 'zod';

const serverOptionsSchema = z.object({
  FEEDBACK_DIRECTORY: z.string().min(1).default('feedback-data'),
  FEEDBACK_HOST: z.string().min(1).default('127.0.0.1'),
  FEEDBACK_PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  FEEDBACK_TRUSTED_PROXIES: z.string().min(1).default('loopback'),
  FEEDBACK_REQUESTS_PER_HOUR: z.coerce.number().int().positive().default(10),
});

export type ServerOptions = z.infer<typeof serverOptionsSchema>;

export function parseServerOptions(environment: Record<string, string | undefined>): ServerOptions {
  const result = serverOptionsSchema.safeParse(environment);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
