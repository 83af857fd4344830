import { isInvoiceableTime } from '@kelpie/rules/billing/invoice';
import { buildTimeLine } from '@kelpie/rules/billing/lineItems';
import { buildPartLine, isInvoiceablePart } from '@kelpie/rules/billing/parts';
import { useSelector } from 'react-redux';
import { selectBusiness } from '../Redux/selectors';

const omitFailed = records =>
  records.filter(record => record.syncState !== 'failed');

/** The priced `timeLines` and `partLines` of the work on `ticket` that no invoice holds. */
export const useUninvoicedLines = ticket => {
  const business = useSelector(selectBusiness);
  const timeEntries = business ? ticket.timeEntries : [];

  return {
    timeLines: omitFailed(timeEntries)
      .filter(isInvoiceableTime)
      .map(entry => buildTimeLine(entry, business)),
    partLines: omitFailed(ticket.parts)
      .filter(isInvoiceablePart)
      .map(buildPartLine),
  };
};
