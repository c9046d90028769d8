import * as z from 'zod';

const PORT_MESSAGE = 'must be an integer from 0 to 65535';

function createIntegerSchema(minimum: number, message = `must be an integer of ${minimum} or more`) {
  return z.coerce.number(message).int(message).min(minimum, message);
}

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  MEDIA_DIR: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, PORT_MESSAGE).max(65_535, PORT_MESSAGE).default(3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0).default(0),
  WRITES_PER_MINUTE: createIntegerSchema(200).default(1200),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. Throws one line that names each bad setting, without its value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} ${issue.message}` : `${name} is not set`;
  });
  throw new Error([...new Set(problems)].join('; '));
}

/** Rethrows a failure of `operation` as one line that names the setting it depends on. */
export function withSettingName<Result>(settingName: string, operation: Promise<Result>): Promise<Result> {
  return operation.catch((cause: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code but no message.
    const reason = cause.message.split('\n')[0] || cause.code;
    throw new Error(`${settingName} is not usable: ${reason}`, { cause });
  });
}
