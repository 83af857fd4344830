import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { getConnectionOptions } from './database/createPool.js';
import {
  REQUIRED_MAIL_OAUTH_SETTINGS,
  mailSettingFields,
  readMailSettings,
} from './mail/mailSettings.js';

const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be an https:// URL' })
  .transform(url => url.replace(/\/+$/, ''));

function isAcceptedBy(parse) {
  return value => {
    try {
      parse(value);
      return true;
    } catch {
      return false;
    }
  };
}

const databaseFields = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, {
      error: 'must be a postgres:// URL',
      abort: true,
    })
    .refine(
      isAcceptedBy(getConnectionOptions),
      'must percent-encode its password, and name only readable certificate files',
    ),
};

const fileContentSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath);
  } catch (error) {
    context.addIssue(`cannot be read (${error.code}: ${filePath})`);
    return z.NEVER;
  }
});

const proxyAddressesSchema = z.array(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]),
);

const serverFields = {
  ...databaseFields,
  PUBLIC_URL: httpsUrlSchema,
  HOST: z.string().optional(),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(8443),
  TLS_CERT_FILE: fileContentSchema
    .refine(
      isAcceptedBy(cert => new X509Certificate(cert)),
      'must hold a PEM certificate',
    )
    .optional(),
  TLS_KEY_FILE: fileContentSchema
    .refine(
      isAcceptedBy(createPrivateKey),
      'must hold an unencrypted PEM private key',
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .refine(
      addresses => proxyAddressesSchema.safeParse(addresses).success,
      'must be IP addresses or CIDR ranges, separated by commas',
    )
    .optional(),
  SECRET_KEY: z.string().min(32, 'must have 32 characters or more'),
  FILES_DIR: z.string(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  CARD_PROCESSOR_URL: httpsUrlSchema.optional(),
  CARD_PROCESSOR_KEY: z.string().optional(),
  CARD_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]+={0,2}$/, 'must be whsec_ followed by base64')
    .optional(),
  ...mailSettingFields,
};

const SETTINGS_REQUIRED_TOGETHER = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['CARD_PROCESSOR_URL', 'CARD_PROCESSOR_KEY', 'CARD_WEBHOOK_SECRET'],
  REQUIRED_MAIL_OAUTH_SETTINGS,
];

export class SettingsError extends Error {}

function findCombinationProblems(environment) {
  const problems = SETTINGS_REQUIRED_TOGETHER.flatMap(names => {
    const presentName = names.find(name => environment[name]);
    return names
      .filter(name => presentName && !environment[name])
      .map(name => `${name} is required with ${presentName}`);
  });
  if (!environment.TLS_CERT_FILE && !environment.TRUST_PROXY) {
    problems.push(
      'TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY, must be set: Kelpie is served only over HTTPS',
    );
  }
  return problems;
}

function parseEnvironment(fields, environment, otherProblems = []) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = z
    .object(fields)
    .safeParse(Object.fromEntries(nonEmptyEntries));
  const problems = (result.error?.issues ?? [])
    .map(({ path: [name], message }) =>
      environment[name] ? `${name}: ${message}` : `${name} is not set`,
    )
    .concat(otherProblems);

  if (problems.length > 0) {
    throw new SettingsError(`Invalid settings:\n  ${problems.join('\n  ')}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseFields, environment).DATABASE_URL;
}

/** Throws a SettingsError that names every missing or invalid variable. */
export function readSettings(environment) {
  const values = parseEnvironment(
    serverFields,
    environment,
    findCombinationProblems(environment),
  );

  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
    // Without TLS the default is loopback, so cleartext never leaves the host.
    host: values.HOST ?? (values.TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1'),
    port: values.PORT,
    tls: values.TLS_CERT_FILE && {
      cert: values.TLS_CERT_FILE,
      key: values.TLS_KEY_FILE,
    },
    trustProxy: values.TRUST_PROXY,
    secretKey: values.SECRET_KEY,
    filesDirectory: path.resolve(values.FILES_DIR),
    logLevel: values.LOG_LEVEL,
    cardProcessor: values.CARD_PROCESSOR_URL && {
      url: values.CARD_PROCESSOR_URL,
      key: values.CARD_PROCESSOR_KEY,
      webhookSecret: values.CARD_WEBHOOK_SECRET,
    },
    ...readMailSettings(values),
  };
}
