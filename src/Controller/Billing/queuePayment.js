import { generateId } from '../../Core/generateId';
import { selectTimeZone } from '../../Redux/selectors';
import { getToday } from '../../Utils/formatDate';
import { queueOperation } from '../Outbox/queueOperation';

/** Resolves to the payment's fields once they are in storage. It is dated today, whenever it syncs. */
export const queuePayment =
  (ticketId, fields) => async (dispatch, getState) => {
    const body = {
      id: generateId(),
      paidOn: getToday(selectTimeZone(getState())),
      ...fields,
    };
    await dispatch(queueOperation({ type: 'recordPayment', ticketId, body }));
    return body;
  };
