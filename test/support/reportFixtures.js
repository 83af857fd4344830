import Papa from 'papaparse';

export async function getCashHolder(admin, user) {
  const { cashHolders } = await admin.get('/reports/summary');
  return cashHolders.find(({ id }) => id === user.id);
}

/** Records `amountCents` as handed in by `user`, by default all that they hold. */
export async function handInCash(admin, user, amountCents) {
  const { balanceCents, lastEntryId } = await getCashHolder(admin, user);
  return admin.post(`/users/${user.id}/cash-hand-ins`, {
    amountCents: amountCents ?? balanceCents,
    lastEntryId,
  });
}

/** The rows of a CSV file, as objects keyed by heading. */
export function parseCsv(content) {
  return Papa.parse(content.toString(), { header: true, skipEmptyLines: true })
    .data;
}

export async function downloadExport(admin, type, query) {
  return parseCsv(
    await admin.get(`/exports/${type}/csv?${new URLSearchParams(query)}`),
  );
}
