import { getQuoteState } from '@kelpie/rules/billing/quote';
import { useSelector } from 'react-redux';
import { selectTimeZone } from '../../Redux/selectors';
import { getToday } from '../../Utils/formatDate';

export const useQuoteState = quote =>
  getQuoteState(quote, getToday(useSelector(selectTimeZone)));
