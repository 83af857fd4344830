import { formatDuration } from '@kelpie/rules/dates/duration';
import { sumMinutes } from '@kelpie/rules/time/timesheet';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import { getTicketFields } from '../../../Controller/Time/timeEntries';
import { startTimer } from '../../../Controller/Time/timer';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useStopTimer } from '../../../Hooks/useStopTimer';
import { selectTimer } from '../../../Redux/timeSelectors';
import { MAX_BAR_FONT_SCALE } from '../../../Themes';
import { formatEntryTicket } from '../../../Utils/formatTimeEntry';
import RunningTimer from './RunningTimer';
import TimerFrame from './TimerFrame';

function describeLoggedTime(ticket) {
  if (!ticket) {
    return 'Or enter the times below';
  }
  const minutes = sumMinutes(ticket.timeEntries);
  return minutes > 0 ? `${formatDuration(minutes)} logged` : 'No time logged';
}

/**
 * Starts and stops the timer on `ticket`, or on no ticket. `details` is an
 * optional `{ billable, description }`, and `onDone` is called once the timer has them.
 */
const TimerBar = ({ ticket, details, onDone }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const stopTimer = useStopTimer();
  const timer = useSelector(selectTimer);
  const ticketFields = getTicketFields(ticket);

  const stopOtherTimer = async () =>
    (await confirm({
      title: 'Another timer is running',
      message: `${formatEntryTicket(timer)}\nIts time is saved before the new timer starts.`,
      confirmLabel: 'Save it and start',
    })) && stopTimer(timer);

  const handleStart = async () => {
    if (!timer || (await stopOtherTimer())) {
      await dispatch(startTimer({ ...ticketFields, ...details }));
      onDone?.();
    }
  };

  const getEditedTimer = () => ({ ...timer, ...ticketFields, ...details });

  const openTimer = () => {
    onDone?.();
    navigation.navigate('Timer', { timer: getEditedTimer() });
  };

  const handleStop = async () => {
    if (await stopTimer(getEditedTimer(), openTimer)) {
      onDone?.();
    }
  };

  if (timer?.ticketId === ticketFields.ticketId) {
    return (
      <RunningTimer
        timer={timer}
        caption="Tap to adjust"
        onPress={openTimer}
        onStop={handleStop}
      />
    );
  }

  return (
    <TimerFrame>
      <Button
        title="Start timer"
        icon="timer-outline"
        variant="secondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={handleStart}
        style={styles.button}
      />
      <AppText
        variant="caption"
        color="muted"
        align="right"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.caption}
      >
        {timer ? 'Another timer is running' : describeLoggedTime(ticket)}
      </AppText>
    </TimerFrame>
  );
};

const styles = StyleSheet.create({
  button: { minWidth: '50%' },
  caption: { flex: 1 },
});

export default TimerBar;
