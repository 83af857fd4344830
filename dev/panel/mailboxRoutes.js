import { PassThrough } from 'node:stream';
import { getReplySubject } from '../mail/customerMail.js';
import { findSignInCode } from '../mail/signInCode.js';

// A mail runs no script and loads nothing remote. Its links open in a new tab.
const MAIL_SECURITY_POLICY = [
  'sandbox allow-popups allow-popups-to-escape-sandbox',
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
].join('; ');

function summarizeMail(mail, index) {
  return {
    index,
    to: mail.to.value,
    cc: mail.cc?.value ?? [],
    subject: mail.subject,
    replySubject: getReplySubject(mail),
    sentAt: mail.date,
    signInCode: findSignInCode(mail),
    fileNames: mail.attachments.map(({ filename }) => filename),
  };
}

/** The routes with which the dev panel reads what the stand-in SMTP server received. */
export function registerMailboxRoutes(app, mailbox) {
  app.get('/dev/mails', (_request, reply) => {
    const stream = new PassThrough();
    stream.write('retry: 1000\n\n');
    const unsubscribe = mailbox.subscribe((mail, index) =>
      stream.write(`data: ${JSON.stringify(summarizeMail(mail, index))}\n\n`),
    );
    stream.on('close', unsubscribe);
    return reply.type('text/event-stream').send(stream);
  });

  app.get('/dev/mails/:index/body', ({ params }, reply) => {
    const mail = mailbox.getMail(Number(params.index));
    if (!mail) {
      return reply.callNotFound();
    }
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', MAIL_SECURITY_POLICY)
      .send(`${mail.html || mail.textAsHtml}<base target="_blank">`);
  });

  app.get('/dev/mails/:index/files/:fileIndex', ({ params }, reply) => {
    const mail = mailbox.getMail(Number(params.index));
    const file = mail?.attachments[Number(params.fileIndex)];
    if (!file) {
      return reply.callNotFound();
    }
    return reply
      .type('application/octet-stream')
      .header('content-disposition', 'attachment')
      .send(file.content);
  });
}
