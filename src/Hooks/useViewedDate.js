import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectTimeZone } from '../Redux/selectors';
import { useNow } from './useNow';

/** The date that a screen shows. It follows today, overnight too, unless another is chosen. */
export const useViewedDate = initialDate => {
  const timeZone = useSelector(selectTimeZone);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const today = toLocalDate(useNow(MINUTE_MS), timeZone);

  return {
    today,
    date: chosenDate ?? today,
    setDate: date => setChosenDate(date === today ? undefined : date),
  };
};
