import { pickFiles } from './attachmentSteps.js';
import { pressButton } from './controls.js';

/** Opens Import from an admin's Profile, on the tab `kindLabel`. */
export async function openImport(page, kindLabel) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Import');
  await page.getByRole('tab', { name: kindLabel }).click();
}

export function chooseCsvFile(page, lines) {
  return pickFiles(page, 'Choose CSV file', {
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
