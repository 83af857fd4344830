import { MINUTE_MS } from '@kelpie/rules/duration';
import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTimeZone } from '../Redux/selectors';
import { getToday } from '../Utils/formatDate';

/** The date that a screen shows. It follows today, overnight too, unless another is chosen. */
export const useViewedDate = initialDate => {
  const timeZone = useSelector(selectTimeZone);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [, forceRender] = useReducer(count => count + 1, 0);
  const today = getToday(timeZone);

  useEffect(() => {
    const interval = setInterval(forceRender, MINUTE_MS);
    const subscription = AppState.addEventListener('change', forceRender);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return {
    today,
    date: chosenDate ?? today,
    setDate: date => setChosenDate(date === today ? undefined : date),
  };
};
