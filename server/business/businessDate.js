import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { getBusiness } from './businessQueries.js';

/** The date of `now` in the business's time zone. */
export async function getBusinessDate({ db, now }) {
  const { timeZone } = await getBusiness(db);
  return toLocalDate(now, timeZone);
}
