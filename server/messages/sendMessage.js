import { describeSmtpError, isPermanentSmtpError } from '../mail/mailErrors.js';
import { writeToTicket } from '../tickets/writeToTicket.js';
import { buildCustomerMail } from './buildCustomerMail.js';
import { failMessage } from './failMessage.js';
import { findDelivery, updateMessage } from './messageQueries.js';

// With the job queue's exponential backoff, eight attempts span half an hour.
export const MAX_SEND_ATTEMPTS = 8;

/** Resolves to `[{ recipient, error }]` for each of `recipients` that SMTP did not accept. */
async function submitMail(services, message, recipients) {
  const mail = await buildCustomerMail(services, message);
  const toRejection = error => ({ recipient: error.recipient, error });
  try {
    const { rejectedErrors = [] } = await services.mailer.sendMail({
      ...mail,
      envelope: { from: mail.from.address, to: recipients },
    });
    return rejectedErrors.map(toRejection);
  } catch (error) {
    return (
      error.rejectedErrors?.map(toRejection) ??
      recipients.map(recipient => ({ recipient, error }))
    );
  }
}

/** A refused To fails the message. A refused CC is only noted on it. */
function settleMessage(context, ticket, message, rejections) {
  const toRejection = rejections.find(
    ({ recipient }) => !message.cc.includes(recipient),
  );
  if (toRejection) {
    const reason = describeSmtpError(toRejection.error);
    return failMessage(context, ticket, message, reason);
  }
  const refusedCopies = rejections.map(({ recipient }) => recipient).join(', ');
  return updateMessage(context.db, message.id, {
    sendState: 'sent',
    failureReason: refusedCopies
      ? `The copy to ${refusedCopies} wasn’t delivered.`
      : null,
  });
}

async function attemptDelivery(services, message, isLastAttempt) {
  const recipients = [...message.to, ...message.cc];
  const pendingRecipients = recipients.filter(
    recipient => !message.acceptedRecipients.includes(recipient),
  );
  const rejections =
    pendingRecipients.length > 0
      ? await submitMail(services, message, pendingRecipients)
      : [];
  const retriedRejection = rejections.find(
    ({ error }) => !isLastAttempt && !isPermanentSmtpError(error),
  );

  await writeToTicket(services, message.ticketId, async (context, ticket) => {
    // A bounce can arrive before this transaction starts.
    const { sendState } = await findDelivery(context.db, { id: message.id });
    if (sendState !== 'queued') {
      return;
    }
    await updateMessage(context.db, message.id, {
      acceptedRecipients: recipients.filter(address =>
        rejections.every(({ recipient }) => recipient !== address),
      ),
    });
    if (!retriedRejection) {
      await settleMessage(context, ticket, message, rejections);
    }
  });
  if (retriedRejection) {
    throw retriedRejection.error;
  }
}

/** The `send_message` job. It throws to have the job queue run it again. */
export async function sendMessage(services, { messageId }, job) {
  const message = await findDelivery(services.db, { id: messageId });
  if (message.sendState !== 'queued') {
    return;
  }
  const isLastAttempt = job.attempts >= MAX_SEND_ATTEMPTS;
  try {
    await attemptDelivery(services, message, isLastAttempt);
  } catch (error) {
    if (!isLastAttempt) {
      throw error;
    }
    services.logger.error({ err: error, messageId }, 'Cannot build mail');
    await writeToTicket(services, message.ticketId, (context, ticket) =>
      failMessage(
        context,
        ticket,
        message,
        'The server couldn’t prepare this email.',
      ),
    );
  }
}
