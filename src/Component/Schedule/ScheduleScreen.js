import { formatWeek, listWeekDates } from '@kelpie/rules/dates/businessTime';
import moment from 'moment';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../Control/Button';
import ColleagueSheet from '../../Control/ColleagueSheet';
import EmptyState from '../../Control/EmptyState';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import Sheet from '../../Control/Sheet';
import SyncBanner from '../../Control/SyncBanner';
import { synchronize } from '../../Controller/Sync/synchronize';
import { useViewedDate } from '../../Hooks/useViewedDate';
import { useViewedUser } from '../../Hooks/useViewedUser';
import MonthCalendar from './Control/MonthCalendar';
import Agenda from './Page/Agenda';
import ScheduleToolbar from './Page/ScheduleToolbar';
import { useSchedule } from './useSchedule';

const EMPTY_STATE = (
  <EmptyState
    icon="calendar-blank-outline"
    title="Nothing scheduled"
    message="Book a visit from a ticket, and it shows here."
  />
);

const ScheduleScreen = () => {
  const dispatch = useDispatch();
  const viewedUser = useViewedUser();
  const { date, today, setDate } = useViewedDate();
  const [view, setView] = useState('day');
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const schedule = useSchedule(viewedUser.id, listWeekDates(date));
  const days = schedule.days.filter(
    day => view === 'week' || day.date === date,
  );

  const chooseDate = chosenDate => {
    setDate(chosenDate);
    setIsMonthOpen(false);
  };

  const renderAgenda = () => (
    <Agenda
      key={`${view}/${days[0].date}`}
      days={days}
      empty={EMPTY_STATE}
      onRefresh={() => dispatch(synchronize())}
    />
  );

  return (
    <Screen
      title={viewedUser.colleagueName ?? 'Schedule'}
      subtitle={
        view === 'week'
          ? formatWeek(days[0].date)
          : moment(date).format('MMMM YYYY')
      }
      actions={[
        viewedUser.action,
        {
          icon: 'calendar-month-outline',
          label: 'Choose a date',
          onPress: () => setIsMonthOpen(true),
        },
      ]}
      banner={<SyncBanner />}
      toolbar={
        <ScheduleToolbar
          view={view}
          days={schedule.days}
          date={date}
          today={today}
          onViewChange={setView}
          onDateChange={setDate}
        />
      }
      isScrollable={false}
    >
      {viewedUser.isSelf ? (
        renderAgenda()
      ) : (
        <QueryState query={schedule} errorTitle="Couldn’t load this schedule">
          {renderAgenda}
        </QueryState>
      )}
      <ColleagueSheet title="Whose schedule?" {...viewedUser.sheetProps} />
      <Sheet
        isVisible={isMonthOpen}
        title="Choose a date"
        onClose={() => setIsMonthOpen(false)}
        footer={
          <Button
            title="Today"
            variant="secondary"
            onPress={() => chooseDate(today)}
          />
        }
      >
        <MonthCalendar
          userId={viewedUser.id}
          selectedDate={date}
          today={today}
          onSelect={chooseDate}
        />
      </Sheet>
    </Screen>
  );
};

export default ScheduleScreen;
