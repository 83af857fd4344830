// The lines that mail clients write around quoted history, in their languages.

// No client writes a longer marker, and the limit bounds regex backtracking.
const MAX_MARKER_LENGTH = 300;

const createMatcher =
  pattern =>
  (line = '') =>
    line.length <= MAX_MARKER_LENGTH && pattern.test(line.trim());

/** Matches "Label:" at the start of a line, in bold ("*Label:*") too. */
function createFieldMatcher(labels) {
  const pattern = new RegExp(`^[ *]{0,8}(${labels}) ?[:：]`, 'i');
  return line => pattern.test(line);
}

export const isFromField = createFieldMatcher(
  'from|von|de|da|van|från|fra|od|от|από|từ|من|发件人|寄件者|差出人|보낸 ?사람',
);
export const isDateField = createFieldMatcher(
  'sent|date|gesendet|datum|envoyé|enviado(?: el)?|enviada(?: em)?|fecha|inviato|data|verzonden|skickat|sendt|wysłano|отправлено|дата|στάλθηκε|ημερομηνία|đã gửi|ngày|تاريخ الإرسال|发送时间|日期|时间|寄件日期|送信日時|보낸 ?날짜|날짜',
);
export const isToField = createFieldMatcher(
  'to|an|à|a|para|aan|till?|do|кому|προς|đến|tới|إلى|收件人|收件者|宛先|받는 ?사람',
);
export const isSubjectField = createFieldMatcher(
  'subject|betreff|objet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|тема|θέμα|chủ đề|الموضوع|主题|主旨|件名|제목',
);

export const isOriginalMessageMarker = createMatcher(
  /^-{2,} ?(original message|reply message|ursprüngliche nachricht|original-nachricht|message d['’]origine|mensaje original|mensagem original|messaggio originale|oorspronkelijk bericht|исходное сообщение|αρχικό μήνυμα|tin nhắn gốc|原始邮件|原始郵件|元のメッセージ|원본 메시지) ?-{2,}$/i,
);
export const isForwardMarker = createMatcher(
  /^[-> ]*(forwarded message|begin forwarded message|weitergeleitete nachricht|message transféré|mensaje reenviado|mensagem encaminhada|messaggio inoltrato|doorgestuurd bericht|转发的?邮件)[-: ]*$/i,
);
export const hasAttributionVerb = createMatcher(
  /wrote|writes|schrieb|a écrit|escribió|escreveu|ha scritto|schreef|skrev|kirjoitti|napisał|pisze|yazdı|menulis|написал|пишет|έγραψε|đã viết|كتب|ने लिखा|写道|寫道|のメール|작성/i,
);
export const hasAttributionEnding = createMatcher(/([:：]|---)$/);
export const hasTime = createMatcher(/\d:\d\d/);
export const hasYear = createMatcher(/\b20\d\d\b|\b\d\d?[/.]\d\d?[/.]\d\d\b/);
export const hasEmailAddress = createMatcher(/\w@\w/);

export const isHorizontalRule = createMatcher(/^[-_]{8,}$/);
export const isSignatureStart = createMatcher(
  /^(--$|sent from |get outlook for )/i,
);

// ">500 kPa" is a measurement.
export const isQuoted = line => /^>(?![\d$])/.test(line.trimStart());
export const hasContent = line => line.trim() !== '';
