import { useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import { useStopTimer } from '../../../Hooks/useStopTimer';
import { selectTimer } from '../../../Redux/timeSelectors';

/** Warns that a timer on this ticket holds time that the invoice would miss. */
const TimerBanner = ({ ticket }) => {
  const timer = useSelector(selectTimer);
  const stopTimer = useStopTimer();

  return (
    timer?.ticketId === ticket.id &&
    timer.billable && (
      <Banner
        isInline
        tone="warning"
        icon="timer-outline"
        message="The timer is still running. Stop it to invoice this time."
        action={{ title: 'Stop and save', onPress: () => stopTimer(timer) }}
      />
    )
  );
};

export default TimerBanner;
