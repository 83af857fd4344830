import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Keeps the stand-in's `payments` between runs, so that an earlier one can be refunded. */
export async function openPaymentFile(directory) {
  const filePath = path.join(directory, 'card-payments.json');
  const payments = existsSync(filePath)
    ? JSON.parse(await readFile(filePath, 'utf8'))
    : [];

  return {
    payments,
    save: () => writeFile(filePath, JSON.stringify(payments)),
  };
}
