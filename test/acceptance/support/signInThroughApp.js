import { findSignInCode } from '../../../dev/mail/signInCode.js';

/** Submits the sign-in form, and resolves to the code that is emailed in response. */
export async function requestCodeThroughApp(stack, page, { email, password }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const [codeMail] = await Promise.all([
    stack.smtp.waitForNextMail(email),
    page.getByRole('button', { name: 'Continue' }).click(),
  ]);
  return findSignInCode(codeMail);
}

/** Signs `user` in with their password and the emailed code. */
export async function signInThroughApp(stack, page, user) {
  const code = await requestCodeThroughApp(stack, page, user);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
