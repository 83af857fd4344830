import { formatCount } from '@kelpie/rules/formatCount';
import { storeTickets } from '../Sync/ticketCache';

/** The confirm dialog for deleting `ticketCount` tickets, from the server's preview. */
export function buildDeletionQuestion(ticketCount, { hasTime, hasMoney }) {
  const isOne = ticketCount === 1;
  const sentences = [
    `${isOne ? 'It' : 'They'} will be hidden from everyone.`,
    hasTime && 'Hours have been logged, and they stay in timesheets.',
    hasMoney &&
      'There are invoices or payments, and they stay in the accounts.',
  ];
  return {
    title: `Delete ${formatCount(ticketCount, 'ticket')}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

/** Drops deleted tickets from the phone without waiting for a sync. */
export const dropTickets =
  ticketIds =>
  (dispatch, _getState, { session }) =>
    session.syncLock.runExclusive(() =>
      dispatch(storeTickets(session, [], ticketIds)),
    );
