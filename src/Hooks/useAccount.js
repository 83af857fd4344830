import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAccount } from '../Redux/billingSelectors';

/**
 * `useTicket`, with `unpaidInvoices`, `balanceCents` and `creditCents`. If the
 * ticket leaves the phone, its last version is returned with `isUnavailable`,
 * because money in hand must still be recorded.
 */
export const useAccount = ticketId => {
  const account = useSelector(state => selectAccount(state, ticketId));
  const [lastAccount, setLastAccount] = useState(account);

  if (account && account !== lastAccount) {
    setLastAccount(account);
  }
  return !account && lastAccount?.id === ticketId
    ? { ...lastAccount, isUnavailable: true }
    : account;
};
