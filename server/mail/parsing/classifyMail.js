const DELIVERY_REPORT = /^multipart\/report\b.*delivery-status/i;
const READ_RECEIPT = /^multipart\/report\b.*disposition-notification/i;
const MAILER_DAEMON = /\bmailer-daemon\b|\bmail delivery (sub)?system\b/i;
const POSTMASTER = /\bpostmaster\b/i;
const BOUNCE_SUBJECT =
  /^(undeliver|returned mail|failure notice|(mail )?delivery (status|fail|delay|has failed)|unzustellbar|non remis)/i;

const AUTO_REPLY_HEADERS = ['x-autoreply', 'x-autorespond', 'x-autoresponder'];
// The colon matters: "Out of office hours call-out" is from a customer.
const AUTO_REPLY_SUBJECT =
  /^(auto(matic|mated)?[ -]?(reply|response)|out of (the )?office( auto ?reply| reply)?|automatische antwort|abwesenheitsnotiz|réponse automatique|respuesta automática|resposta automática|risposta automatica|automatisch antwoord|autosvar|trả lời tự động|自动回复|自动答复|自動回覆|自動応答) ?[:：]/i;

const hasNullReturnPath = headers => headers['return-path'] === '<>';

function isBounce(headers, subject) {
  const { from = '', 'content-type': contentType = '' } = headers;
  const isFromMailSystem = POSTMASTER.test(from) || hasNullReturnPath(headers);
  return (
    DELIVERY_REPORT.test(contentType) ||
    MAILER_DAEMON.test(from) ||
    'x-failed-recipients' in headers ||
    (isFromMailSystem && BOUNCE_SUBJECT.test(subject))
  );
}

function isAutoReply(headers, subject) {
  const {
    'auto-submitted': autoSubmitted = 'no',
    'content-type': contentType = '',
    precedence = '',
  } = headers;
  // Website forms and work orders are auto-generated too, but answer nothing.
  const isGeneratedAnswer =
    /^auto-/i.test(autoSubmitted) &&
    ('in-reply-to' in headers || hasNullReturnPath(headers));
  return (
    isGeneratedAnswer ||
    /^auto-replied/i.test(autoSubmitted) ||
    /^auto[_-]reply/i.test(precedence) ||
    AUTO_REPLY_HEADERS.some(name => name in headers) ||
    AUTO_REPLY_SUBJECT.test(subject) ||
    READ_RECEIPT.test(contentType)
  );
}

/** A doubtful mail is a 'message': a stray ticket costs less than a lost job. */
export function classifyMail(headers, subject) {
  if (isBounce(headers, subject)) {
    return 'bounce';
  }
  return isAutoReply(headers, subject) ? 'auto-reply' : 'message';
}
