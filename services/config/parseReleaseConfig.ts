import { z } from 'zod';

const requiredTextSchema = z.string('must be set').trim().min(1, 'must be set');
const httpsUrlSchema = z
  .string('must be an https:// URL')
  .trim()
  .regex(/^https:\/\/[^\s/]\S*$/, 'must be an https:// URL');

const releaseConfigSchema = z.object({
  firebase: z.object({
    apiKey: requiredTextSchema,
    projectId: requiredTextSchema,
  }),
  sentry: z.object({ dsn: httpsUrlSchema }),
  legalUrls: z.object({ terms: httpsUrlSchema, privacy: httpsUrlSchema }),
});

type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

/** Throws one error that names every missing or invalid value. */
export function parseReleaseConfig(config: unknown): ReleaseConfig {
  const result = releaseConfigSchema.safeParse(config);
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${path.join('.')} ${message}`,
    );
    throw new Error(
      ['releaseConfig.ts is incomplete (see docs/release.md):', ...lines].join(
        '\n',
      ),
    );
  }
  return result.data;
}
