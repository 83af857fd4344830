import { findSignInCode } from '../../../dev/mail/signInCode.js';

/** Submits the sign-in form, and resolves to the code that is emailed in response. */
export async function requestCodeThroughApp(stack, page, { email, password }) {
  const firstNewIndex = stack.smtp.sentMails.length;
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  const codeMail = await stack.smtp.waitForMail(
    (mail, index) =>
      index >= firstNewIndex &&
      mail.recipients.includes(email) &&
      findSignInCode(mail),
  );
  return findSignInCode(codeMail);
}

/** Signs `user` in with their password and the emailed code. */
export async function signInThroughApp(stack, page, user) {
  const code = await requestCodeThroughApp(stack, page, user);
  await page.getByRole('textbox', { name: /code/i }).fill(code);
}
