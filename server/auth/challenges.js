import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';
import { CODE_LENGTH } from '@kelpie/rules/users/authSchemas';
import { addJob } from '../jobs/addJob.js';
import { sendStaffMail } from '../mail/sendStaffMail.js';
import { authErrors } from './authErrors.js';
import {
  countChallenges,
  findChallenge,
  insertChallenge,
} from './challengeQueries.js';
import { generateToken } from './tokens.js';

export const CODE_SUBJECT_SUFFIX = 'is your Kelpie sign-in code';
const CODE_LIFETIME_MINUTES = 10;
const MAX_OPEN_CHALLENGE_COUNT = 20;

// The code is derived from a random seed and SECRET_KEY, so the database alone
// does not reveal it, and a retried job mails the same one.
function deriveCode(settings, challenge) {
  const digest = createHmac('sha256', settings.secretKey)
    .update(`sign-in-code:${challenge.codeSeed}`)
    .digest();
  const code = digest.readUIntBE(0, 6) % 10 ** CODE_LENGTH;
  return String(code).padStart(CODE_LENGTH, '0');
}

export function isCorrectCode(settings, challenge, digits) {
  return (
    digits.length === CODE_LENGTH &&
    timingSafeEqual(
      Buffer.from(digits),
      Buffer.from(deriveCode(settings, challenge)),
    )
  );
}

/** Creates a challenge, queues the mail with its code, and resolves to its id. */
export async function startChallenge(context, userId) {
  const { db, now } = context;
  if ((await countChallenges(context, userId)) >= MAX_OPEN_CHALLENGE_COUNT) {
    throw authErrors.tooManyCodes();
  }

  const { id: challengeId } = await insertChallenge(db, {
    userId,
    codeSeed: generateToken(),
    expiresAt: addDuration(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  await addJob(db, 'send_sign_in_code', { challengeId });
  return challengeId;
}

export async function sendSignInCode(services, { challengeId }) {
  const { db, clock, settings } = services;
  const challenge = await findChallenge({ db, now: clock.now() }, challengeId);
  if (!challenge) {
    return;
  }

  const code = deriveCode(settings, challenge);
  await sendStaffMail(services, {
    id: challengeId,
    to: challenge.email,
    subject: `${code} ${CODE_SUBJECT_SUFFIX}`,
    content: {
      heading: 'Your sign-in code',
      paragraphs: [
        `Enter this code in Kelpie. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      ],
      code,
      footnotes: [
        'Never share it. If you aren’t signing in, someone else knows your password: change it in Profile, or ask an admin to reset it.',
      ],
    },
  });
}
