import { isEmailAddress } from '@kelpie/rules/fields';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

function parseMailbox(text) {
  const [mailbox] = parseAddresses(text, { flatten: true });
  return {
    name: mailbox?.name ?? '',
    address: mailbox?.address.toLowerCase() ?? '',
  };
}

export const mailSettingFields = {
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z
    .string()
    .transform(parseMailbox)
    .refine(
      ({ address }) => isEmailAddress(address),
      'must be an email address',
    ),
  INBOUND_MAIL_TOKEN: z.string().optional(),
};

export function readMailSettings(values) {
  return {
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    inboundMailToken: values.INBOUND_MAIL_TOKEN,
  };
}
