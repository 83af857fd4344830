import { canMoveToStatus } from '@kelpie/rules/tickets/ticketStatus';
import { assertValidEntry } from '@kelpie/rules/time/timeEntry';
import { selectTicket } from '../../Redux/ticketSelectors';
import { TIMER_RECORD, selectTimer } from '../../Redux/timeSelectors';
import { changeStatus } from '../Tickets/ticketEdits';
import { saveLocalRecord } from '../localRecords';
import { queueTimeEntry } from './timeEntries';

/** A thunk that runs `change(timer, dispatch, getState)` after every earlier timer change. */
const createTimerThunk =
  change =>
  (dispatch, getState, { session }) =>
    session.timerLock.runExclusive(() =>
      change(selectTimer(getState()), dispatch, getState),
    );

/**
 * Starts the timer, unless one is running. `fields` is the result of
 * `getTicketFields`, with an optional `billable` and `description`.
 */
export const startTimer = fields =>
  createTimerThunk(async (timer, dispatch, getState) => {
    if (timer) {
      return;
    }
    await dispatch(
      saveLocalRecord(TIMER_RECORD, {
        billable: fields.ticketId !== null,
        description: '',
        ...fields,
        start: new Date().toISOString(),
      }),
    );

    const ticket = selectTicket(getState(), fields.ticketId);
    if (ticket && canMoveToStatus(ticket, 'in_progress')) {
      await dispatch(changeStatus(ticket, 'in_progress'));
    }
  });

/**
 * Saves the running timer as an entry that ends now, unless `changes` say
 * otherwise. One storage write queues the entry and clears the timer, so a kill
 * can neither lose the time nor let it be saved twice.
 */
export const stopTimer = changes =>
  createTimerThunk(async (timer, dispatch) => {
    if (!timer) {
      return;
    }
    const { ticketId, start, billable, description } = timer;
    const end = new Date().toISOString();
    const values = { start, end, billable, description, ...changes };

    assertValidEntry({ ...values, ticketId });
    await dispatch(queueTimeEntry(ticketId, values, { [TIMER_RECORD]: null }));
  });

export const discardTimer = () =>
  createTimerThunk((_timer, dispatch) =>
    dispatch(saveLocalRecord(TIMER_RECORD, null)),
  );
