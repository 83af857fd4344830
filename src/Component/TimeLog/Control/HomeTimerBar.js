import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { getTicketFields } from '../../../Controller/Time/timeEntries';
import { useStopTimer } from '../../../Hooks/useStopTimer';
import { useTicket } from '../../../Hooks/useTicket';
import { selectTimer } from '../../../Redux/timeSelectors';
import { formatEntryTicket } from '../../../Utils/formatTimeEntry';
import RunningTimer from './RunningTimer';

/** Keeps a running timer in view above the tabs, even after its ticket has left the phone. */
const HomeTimerBar = () => {
  const navigation = useNavigation();
  const stopTimer = useStopTimer();
  const timer = useSelector(selectTimer);
  const ticket = useTicket(timer?.ticketId);

  if (!timer) {
    return null;
  }

  const handlePress = () =>
    ticket
      ? navigation.navigate('TicketDetail', { ticketId: ticket.id })
      : navigation.navigate('Timer', { timer });

  return (
    <RunningTimer
      timer={timer}
      caption={formatEntryTicket(ticket ? getTicketFields(ticket) : timer)}
      edge="top"
      onPress={handlePress}
      onStop={() => stopTimer(timer)}
    />
  );
};

export default HomeTimerBar;
