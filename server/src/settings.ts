import { resolve } from 'node:path';

import { z } from 'zod';

import { OperatorError } from './operator-error';

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const escapeHint = 'with any # / ? in its password written as %23 %2F %3F';

/** An unescaped `#`, `/` or `?` ends the address inside its password. A socket's address has no host. */
function isWholeAddress(text: string): boolean {
  const address = text.replace('@/', '@localhost/');
  if (!URL.canParse(address)) return false;
  const { username, pathname, hash, search } = new URL(address);
  const cutInPassword = !username && /^[^=]*@/.test(pathname + search);
  return !hash && !cutInPassword;
}

const onOrOff = z.stringbool({ error: 'must be true or false' }).default(false);
const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65535).default(8443),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https$/, error: 'must be an https address, such as https://hr.example.com', abort: true })
      .transform((text) => new URL(text))
      .refine((url) => url.href === `${url.origin}/`, 'must be only https://host or https://host:port, with no path')
      .transform((url) => url.origin)
      .optional(),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((path) => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .refine(isWholeAddress, `must be a valid address, ${escapeHint}`)
      .optional(),
    DATABASE_POOL_SIZE: wholeNumber(1, 1000).optional(),
    WORKERS: wholeNumber(1, 64).default(1),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    BEHIND_PROXY: onOrOff,
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z
      .url({ protocol: /^https?$/, error: 'must be an address, such as https://s3.example.com' })
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host:465' })
      .refine(isWholeAddress, `must be a valid address, ${escapeHint}`)
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(
        /^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
        'must look like hr@example.com or HR <hr@example.com>',
      )
      .optional(),
    RATE_LIMIT: wholeNumber(0, 1_000_000_000).default(30_000),
    LOG_LEVEL: z.enum(logLevels, { error: `must be one of ${logLevels.join(', ')}` }).optional(),
  })
  .superRefine((settings, context) => {
    const refuse = (name: string, message: string): void => context.addIssue({ code: 'custom', path: [name], message });
    if (settings.TLS_CERT && !settings.TLS_KEY) refuse('TLS_KEY', 'must be set together with TLS_CERT');
    if (settings.TLS_KEY && !settings.TLS_CERT) refuse('TLS_CERT', 'must be set together with TLS_KEY');
    if (settings.BEHIND_PROXY && !settings.PUBLIC_URL) refuse('PUBLIC_URL', 'must be set when BEHIND_PROXY is on');
    if (settings.BEHIND_PROXY && settings.TLS_CERT) refuse('TLS_CERT', 'has no use when BEHIND_PROXY is on');
    if (settings.SMTP_URL && !settings.MAIL_FROM) refuse('MAIL_FROM', 'must be set together with SMTP_URL');
    if (settings.WORKERS > 1 && !settings.DATABASE_URL) {
      refuse('WORKERS', 'above 1 needs DATABASE_URL, because the embedded database serves one process');
    }
    const neededForS3 = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
    if (settings.S3_ENDPOINT || neededForS3.some((name) => settings[name])) {
      for (const name of neededForS3) if (!settings[name]) refuse(name, 'must be set to keep files in S3');
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const faults = new Set(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`));
  throw new OperatorError(`${[...faults].join('; ')}.`);
}

export function publicUrlOf(settings: Settings, port = settings.PORT): string {
  return settings.PUBLIC_URL ?? new URL(`https://localhost:${port}`).origin;
}
