import { getButton, pressButton } from './controls.js';

/**
 * Opens the dev page and signs in with its panel, as the test user `user`.
 * Resolves to the `page` and the frame of its `phone`.
 */
export async function openDevPage(stack, user) {
  const page = await stack.openPhone({
    viewport: { width: 1440, height: 900 },
  });
  await page.goto(stack.url);
  const phone = page.frameLocator('#phone');
  const getFillButton = regionName =>
    getButton(
      page
        .getByRole('region', { name: regionName })
        .getByRole('listitem')
        .filter({ hasText: user.email }),
      'Fill in',
    );

  await phone.getByLabel('Email', { exact: true }).waitFor();
  await getFillButton('Test logins').click();
  await pressButton(phone, 'Continue');
  await phone.getByLabel('Code', { exact: true }).waitFor();
  await getFillButton('Mailbox').click();
  await pressButton(phone, 'Sign in');
  await phone.getByRole('tab', { name: 'Mine' }).waitFor();
  return { page, phone };
}

export async function sendCustomerMessage(page, text) {
  await page.getByLabel('Message').fill(text);
  await pressButton(page, 'Send email');
}

/** The mailbox entry whose subject contains `subject`. The newest entry is expanded. */
export function getMailboxEntry(page, subject) {
  return page.getByRole('group').filter({ hasText: subject });
}
