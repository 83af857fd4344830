import { useSelector } from 'react-redux';
import { selectTicket } from '../Redux/ticketSelectors';

/** A whole ticket with unsent changes laid over it, or undefined if the phone doesn't hold it. */
export const useTicket = ticketId =>
  useSelector(state => selectTicket(state, ticketId));
