import { simpleParser } from 'mailparser';
import nodemailer from 'nodemailer';

/** A mailer that builds each real MIME message and keeps it, parsed, in `sentMails`. */
export function createMemoryMailer() {
  const transport = nodemailer.createTransport({
    streamTransport: true,
    buffer: true,
  });
  const sentMails = [];

  return {
    sentMails,
    async sendMail(message) {
      const info = await transport.sendMail(message);
      sentMails.push({
        ...(await simpleParser(info.message)),
        raw: info.message,
        recipients: info.envelope.to,
      });
      return { ...info, accepted: info.envelope.to, rejected: [] };
    },
  };
}
