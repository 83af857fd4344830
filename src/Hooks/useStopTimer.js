import { countMinutes } from '@kelpie/rules/dates/period';
import { getPeriodError } from '@kelpie/rules/time/timeEntry';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { discardTimer, stopTimer } from '../Controller/Time/timer';
import { showTimeSavedToast } from '../Utils/showTimeSavedToast';
import { useConfirm } from './useConfirm';

/**
 * Returns `stop(timer, openTimer)`, which resolves to whether the timer stopped.
 * For one that ran too long to be an entry, it opens the screen that asks for
 * the true end, by calling `openTimer` if given.
 */
export const useStopTimer = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();

  const offerDiscard = async () => {
    const isConfirmed = await confirm({
      title: 'Discard this timer?',
      message:
        'It has run for less than a minute, so there is no time to save.',
      confirmLabel: 'Discard timer',
      cancelLabel: 'Keep it running',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardTimer());
    }
    return isConfirmed;
  };

  const openTimerScreen = timer => navigation.navigate('Timer', { timer });

  return async (timer, openTimer = openTimerScreen) => {
    const period = { start: timer.start, end: new Date().toISOString() };
    if (countMinutes(period) === 0) {
      return offerDiscard();
    }
    if (getPeriodError(period)) {
      openTimer(timer);
      return false;
    }
    const { billable, description } = timer;
    await dispatch(stopTimer({ ...period, billable, description }));
    showTimeSavedToast(period);
    return true;
  };
};
