import { z } from 'zod';

const wholeNumber = (most: number, rule: string) => z.coerce.number(rule).int(rule).min(0, rule).max(most, rule);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: wholeNumber(65535, 'must be a port number'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an https:// or http:// address' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtps:// or smtp:// address' }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  HASH_SECRET: z.string().min(32, 'must be at least 32 characters'),
  HOST: z.string().optional(),
  PROXY_HOPS: wholeNumber(10, 'must be the number of proxies in front of the server').default(0),
});

/** Names every setting that is missing or wrong, and never its value. */
export function readEnvironment(environment: Record<string, string | undefined>) {
  const present = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data, error } = environmentSchema.safeParse(present);
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `${path} ${String(path) in present ? message : 'is missing'}`);
  throw new Error(faults.join('; '));
}
