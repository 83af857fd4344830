import { sql } from 'kysely';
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

/** Inserts `copyCount` copies of an unpaid invoice, without rendering or emailing them. */
export function copyInvoice({ db }, invoice, copyCount) {
  const columns = sql`ticket_id, status, lines, subtotal_cents, gst_cents, total_cents,
    seller, buyer, reference, issue_date, due_date, sent_at, created_at`;
  return sql`
    insert into invoices (number, ${columns})
    select number || copy_index, ${columns}
    from invoices, generate_series(1, ${copyCount}::integer) as copy_index
    where id = ${invoice.id}
  `.execute(db);
}
