import { sumCents } from '@kelpie/rules/billing/money';
import {
  addDays,
  getWeekStart,
  toLocalDate,
} from '@kelpie/rules/dates/businessTime';
import {
  INVOICE_AGES,
  getDueDateRange,
} from '@kelpie/rules/reports/invoiceAge';
import { getBusiness } from '../business/businessQueries.js';
import { listCashHolders } from './cash/cashQueries.js';
import { listDailyTakings } from './takingsQueries.js';
import { priceWork } from './uninvoiced/priceWork.js';
import { listUninvoicedWork } from './uninvoiced/uninvoicedQueries.js';
import { getUnpaidTotal } from './unpaid/unpaidQueries.js';

const TAKINGS_WEEK_COUNT = 8;

function listUnpaidByAge(db, today) {
  return Promise.all(
    Object.keys(INVOICE_AGES).map(async age => ({
      age,
      ...(await getUnpaidTotal(db, getDueDateRange(age, today))),
    })),
  );
}

async function getUninvoicedTotal(context, business) {
  const tickets = await listUninvoicedWork(context);
  return {
    ticketCount: tickets.length,
    subtotalCents: sumCents(
      tickets.map(ticket => priceWork(ticket, business)),
      'subtotalCents',
    ),
  };
}

/** The current week first. */
async function listWeeklyTakings(db, today) {
  const weeks = Array.from({ length: TAKINGS_WEEK_COUNT }, (_, index) => {
    const from = addDays(getWeekStart(today), -7 * index);
    return { from, to: addDays(from, 6) };
  });
  const days = await listDailyTakings(db, { from: weeks.at(-1).from });

  return weeks.map(({ from, to }) => {
    const weekDays = days.filter(({ date }) => from <= date && date <= to);
    return {
      weekStart: from,
      cashCents: sumCents(weekDays, 'cashCents'),
      electronicCents: sumCents(weekDays, 'electronicCents'),
    };
  });
}

export async function getMoneySummary(context) {
  const { db, now } = context;
  const business = await getBusiness(db);
  const today = toLocalDate(now, business.timeZone);
  const [unpaid, uninvoiced, takings, cashHolders] = await Promise.all([
    listUnpaidByAge(db, today),
    getUninvoicedTotal(context, business),
    listWeeklyTakings(db, today),
    listCashHolders(db),
  ]);

  return { unpaid, uninvoiced, takings, cashHolders };
}
