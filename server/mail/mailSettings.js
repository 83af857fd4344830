import { isEmailAddress } from '@kelpie/rules/fields';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { parseMailServerUrl } from './mailServerUrl.js';

function parseMailbox(text) {
  const [mailbox] = parseAddresses(text, { flatten: true });
  return {
    name: mailbox?.name ?? '',
    address: mailbox?.address.toLowerCase() ?? '',
  };
}

function isMailServerUrl(url) {
  try {
    return parseMailServerUrl(url).host !== '';
  } catch {
    return false;
  }
}

function createServerUrlSchema(scheme) {
  return z
    .url({
      protocol: new RegExp(`^${scheme}s?$`),
      error: `must be an ${scheme}:// or ${scheme}s:// URL`,
      abort: true,
    })
    .refine(
      isMailServerUrl,
      'must name a host, and percent-encode its user and password',
    );
}

export const mailSettingFields = {
  SMTP_URL: createServerUrlSchema('smtp'),
  MAIL_FROM: z
    .string()
    .transform(parseMailbox)
    .refine(
      ({ address }) => isEmailAddress(address),
      'must be an email address',
    ),
  IMAP_URL: createServerUrlSchema('imap').optional(),
  INBOUND_MAIL_TOKEN: z.string().optional(),
  MAIL_OAUTH_TOKEN_URL: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL' })
    .optional(),
  MAIL_OAUTH_CLIENT_ID: z.string().optional(),
  MAIL_OAUTH_CLIENT_SECRET: z.string().optional(),
  MAIL_OAUTH_REFRESH_TOKEN: z.string().optional(),
};

export const REQUIRED_MAIL_OAUTH_SETTINGS = [
  'MAIL_OAUTH_TOKEN_URL',
  'MAIL_OAUTH_CLIENT_ID',
  'MAIL_OAUTH_REFRESH_TOKEN',
];

export function readMailSettings(values) {
  return {
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    imapUrl: values.IMAP_URL,
    inboundMailToken: values.INBOUND_MAIL_TOKEN,
    // These are the options of nodemailer's OAuth 2 client.
    mailOAuth: values.MAIL_OAUTH_TOKEN_URL && {
      accessUrl: values.MAIL_OAUTH_TOKEN_URL,
      clientId: values.MAIL_OAUTH_CLIENT_ID,
      clientSecret: values.MAIL_OAUTH_CLIENT_SECRET,
      refreshToken: values.MAIL_OAUTH_REFRESH_TOKEN,
    },
  };
}
