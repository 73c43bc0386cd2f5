import { z } from 'zod';

function createUrlSchema(schemes: string[], example: string): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `must be a URL with the ${schemes.join(' or ')} scheme, such as ${example}`,
  });
}

const commaSeparatedListSchema = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()));

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const originSchema = createUrlSchema(['https', 'http'], 'http://localhost:8081').transform(
  (url) => new URL(url).origin,
);

const PORT_MESSAGE = 'must be an integer from 0 to 65535';
const MAIL_FROM_MESSAGE = 'must be an address, such as "Class Glance <no-reply@school.example>"';

const configSchema = z.object({
  DATABASE_URL: createUrlSchema(['postgres', 'postgresql'], 'postgres://localhost:5432/classroom'),
  SMTP_URL: createUrlSchema(['smtps', 'smtp'], 'smtps://user:password@mail.school.example'),
  MAIL_FROM: z.string(MAIL_FROM_MESSAGE).regex(/^.*\S@\S.*$/, MAIL_FROM_MESSAGE),
  PUBLIC_URL: createUrlSchema(['https', 'http'], 'https://classroom.school.example'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  TRUST_PROXY: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema)).default([]),
  CORS_ORIGIN: z
    .union(
      [z.literal('*'), commaSeparatedListSchema.pipe(z.array(originSchema))],
      'must be * or a list of origins, such as http://localhost:8081',
    )
    .default([]),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/**
 * Returns the configuration in `environment`, where an empty variable counts as unset. The error
 * names every invalid variable but no value, since the URLs can hold passwords.
 */
export function parseConfig(environment: Environment): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
