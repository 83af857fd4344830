import MailComposer from 'nodemailer/lib/mail-composer';

const REPLY_PREFIX_PATTERN = /^re:\s*/i;

export function getReplySubject(mail) {
  return `Re: ${mail.subject.replace(REPLY_PREFIX_PATTERN, '')}`;
}

/** The fields that a mail client fills in when replying to the parsed `mail`. */
function getReplyFields(mail) {
  return {
    from: mail.to.value[0],
    to: (mail.replyTo ?? mail.from).value,
    subject: getReplySubject(mail),
    inReplyTo: mail.messageId,
    references: [mail.references ?? [], mail.messageId].flat(),
  };
}

/**
 * Builds a raw message to `businessAddress` from nodemailer's message `fields`.
 * `parentMail`, a mail that the business sent, makes it a reply to that mail.
 */
export function buildCustomerMail(businessAddress, { parentMail, ...fields }) {
  return new MailComposer({
    to: businessAddress,
    ...(parentMail && getReplyFields(parentMail)),
    ...fields,
    disableFileAccess: true,
    disableUrlAccess: true,
  })
    .compile()
    .build();
}

/** Posts `rawMail` as a mail server would, and resolves to the response's body. */
export async function postInboundMail({ url, inboundMailToken }, rawMail) {
  const response = await fetch(`${url}/inbound/email`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${inboundMailToken}`,
      'content-type': 'message/rfc822',
    },
    body: rawMail,
  });
  const body = await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(body.message), {
      statusCode: response.status,
    });
  }
  return body;
}
