import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { getDayPeriod } from '@kelpie/rules/dates/period';
import {
  clipEntries,
  findOverlap,
  getTotals,
} from '@kelpie/rules/time/timesheet';
import moment from 'moment';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../Control/EmptyState';
import Screen from '../../Control/Screen';
import SectionTitle from '../../Control/SectionTitle';
import SyncBanner from '../../Control/SyncBanner';
import { synchronize } from '../../Controller/Sync/synchronize';
import { useTimesheet } from '../../Hooks/useTimesheet';
import { useViewedUser } from '../../Hooks/useViewedUser';
import { selectTimeZone } from '../../Redux/selectors';
import CorrectionList from '../TimeLog/Page/CorrectionList';
import OtherTimeButton from './Control/OtherTimeButton';
import TotalCards from './Control/TotalCards';
import EntryCard from './Items/EntryCard';
import TimesheetState from './Page/TimesheetState';

/** The entries of the user `userId` on `date`. */
const TimesheetDayScreen = ({ route }) => {
  const { userId, date } = route.params;
  const dispatch = useDispatch();
  const timeZone = useSelector(selectTimeZone);
  const viewedUser = useViewedUser(userId);
  const timesheet = useTimesheet(viewedUser.id, date);
  const { entries } = timesheet;
  const day = getDayPeriod(date, timeZone);
  const parts = clipEntries(entries, day);

  const renderPart = part => {
    const entry = entries.find(({ id }) => id === part.id);
    return (
      <EntryCard
        key={entry.id}
        entry={entry}
        dayMinutes={part.minutes}
        isOverlapping={Boolean(findOverlap(entry, entries))}
      />
    );
  };

  return (
    <Screen
      title={moment(date).format('dddd D MMMM')}
      subtitle={timesheet.isLoading ? 'Loading…' : viewedUser.colleagueName}
      banner={<SyncBanner />}
      onRefresh={() => dispatch(synchronize())}
      footer={viewedUser.isSelf && <OtherTimeButton date={date} />}
    >
      <TimesheetState timesheet={timesheet} userId={viewedUser.id}>
        <TotalCards rows={[getTotals(entries, day)]} />
        {parts.length > 0 ? (
          <SectionTitle>Tap an entry to correct it</SectionTitle>
        ) : (
          <EmptyState
            icon="clock-outline"
            title="No time logged"
            message="Time on a job is logged from its ticket."
          />
        )}
        {parts.map(renderPart)}
        <CorrectionList
          title="Corrected or removed"
          corrections={timesheet.data?.corrections.filter(
            ({ start }) => toLocalDate(start, timeZone) === date,
          )}
        />
      </TimesheetState>
    </Screen>
  );
};

export default TimesheetDayScreen;
