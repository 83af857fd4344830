import { SECOND_MS } from '@kelpie/rules/dates/duration';
import AppText from '../../../Control/AppText';
import { useNow } from '../../../Hooks/useNow';
import { formatElapsed } from '../../../Utils/formatTimeEntry';

// Faster than once a second, so that a late tick never skips a digit.
const TICK_INTERVAL_MS = SECOND_MS / 2;

/** The time since `start`, counting up. Other props go to AppText. */
const TimerClock = ({ start, ...textProps }) => {
  const nowMs = useNow(TICK_INTERVAL_MS);

  return (
    <AppText isTabular {...textProps}>
      {formatElapsed(nowMs - Date.parse(start))}
    </AppText>
  );
};

export default TimerClock;
