import * as z from 'zod';

const releaseEnvironmentSchema = z.object({
  FEEDBACK_URL: z.url({
    protocol: /^https$/,
    error: 'FEEDBACK_URL must be the HTTPS URL of the feedback endpoint (docs/releasing.md)',
  }),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
});

export function parseReleaseEnvironment(
  environment: Record<string, string | undefined>,
): z.infer<typeof releaseEnvironmentSchema> {
  const result = releaseEnvironmentSchema.safeParse(environment);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
