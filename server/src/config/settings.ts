import * as z from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.string('must be a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an e-mail address').includes('@'),
  MEDIA_DIR: z.string('must be a directory path').min(1),
  HOST: z.string('must be a host name or IP address').min(1).default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be an integer of 0 or more').int().min(0).default(0),
  WRITES_PER_MINUTE: z.coerce.number('must be an integer of 200 or more').int().min(200).default(1200),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] === undefined ? `${name} is not set` : `${name} ${issue.message}`;
  });
  throw new Error(problems.join('; '));
}
