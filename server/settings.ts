import * as v from 'valibot';

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  publicUrl: string;
  port: number;
  /** Undefined listens on every interface. */
  host: string | undefined;
  trustProxy: number;
  /** Empty lets any email start an organization. */
  signupDomains: string[];
  pushGatewayUrl: string | undefined;
  pushIosTopic: string | undefined;
}

/** Its message is all that the person who runs the server needs to read. */
export class SettingsError extends Error {}

function address(example: string, ...schemes: string[]): v.GenericSchema<string> {
  const rule = `must be an address like ${example}`;
  return v.pipe(
    v.string(rule),
    v.check((url) => URL.canParse(url) && schemes.some((scheme) => url.startsWith(`${scheme}://`)), rule),
  );
}

function wholeNumber(most: number): v.GenericSchema<string, number> {
  const rule = `must be a whole number from 0 to ${most}`;
  return v.pipe(v.string(), v.digits(rule), v.transform(Number), v.maxValue(most, rule));
}

const SENDER_RULE = 'must be a sender like caplamp@mine.example';
const DOMAINS_RULE = 'must list domains like mine.example,contractor.example';

const variables = v.object({
  DATABASE_URL: address('postgres://user:password@localhost:5432/caplamp', 'postgres', 'postgresql'),
  SMTP_URL: address('smtp://127.0.0.1:2525', 'smtp', 'smtps'),
  MAIL_FROM: v.pipe(v.string(SENDER_RULE), v.regex(/^.+@.+$/, SENDER_RULE)),
  PUBLIC_URL: address('https://caplamp.mine.example', 'http', 'https'),
  PORT: v.optional(wholeNumber(65535), '4000'),
  HOST: v.optional(v.string()),
  TRUST_PROXY: v.optional(wholeNumber(10), '0'),
  SIGNUP_DOMAINS: v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.toLowerCase().match(/[^\s,]+/g) ?? ['']),
      v.everyItem((domain) => /^[a-z0-9-]+(\.[a-z0-9-]+)+$/.test(domain), DOMAINS_RULE),
    ),
  ),
  PUSH_GATEWAY_URL: v.optional(address('http://127.0.0.1:8088/api/push', 'http', 'https')),
  PUSH_IOS_TOPIC: v.optional(v.string()),
});

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.keys(variables.entries).map((name) => [name, env[name]?.trim() || undefined]);
  const { success, output, issues } = v.safeParse(variables, Object.fromEntries(given));
  // Values stay out of the message: two of them hold passwords.
  if (!success)
    throw new SettingsError(issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('\n'));
  return {
    databaseUrl: output.DATABASE_URL,
    smtpUrl: output.SMTP_URL,
    mailFrom: output.MAIL_FROM,
    publicUrl: output.PUBLIC_URL,
    port: output.PORT,
    host: output.HOST,
    trustProxy: output.TRUST_PROXY,
    signupDomains: output.SIGNUP_DOMAINS ?? [],
    pushGatewayUrl: output.PUSH_GATEWAY_URL,
    pushIosTopic: output.PUSH_IOS_TOPIC,
  };
}
