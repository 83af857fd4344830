import { listDayTotals } from '@kelpie/rules/time/timesheet';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../Control/Card';
import ColleagueSheet from '../../Control/ColleagueSheet';
import ListRow from '../../Control/ListRow';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import WeekSelector from '../../Control/WeekSelector';
import { synchronize } from '../../Controller/Sync/synchronize';
import { useTimesheet } from '../../Hooks/useTimesheet';
import { useViewedDate } from '../../Hooks/useViewedDate';
import { useViewedUser } from '../../Hooks/useViewedUser';
import { selectIsAdmin, selectTimeZone } from '../../Redux/selectors';
import OtherTimeButton from './Control/OtherTimeButton';
import TotalCards from './Control/TotalCards';
import ApprovalActions from './Page/ApprovalActions';
import ApprovalBanner from './Page/ApprovalBanner';
import TimesheetState from './Page/TimesheetState';
import WeekChart from './Page/WeekChart';

/** A user's week. Payroll opens it for approval, with the params `userId` and `date`. */
const TimesheetScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const isAdmin = useSelector(selectIsAdmin);
  const timeZone = useSelector(selectTimeZone);
  const viewedUser = useViewedUser(route.params?.userId);
  const { date, today, setDate } = useViewedDate(route.params?.date);
  const timesheet = useTimesheet(viewedUser.id, date);
  const { data } = timesheet;
  const days = listDayTotals(timesheet.entries, date, timeZone);
  const isFromPayroll = route.name === 'PayrollTimesheet';
  const isForApproval = isFromPayroll || !viewedUser.isSelf;

  const openDay = dayDate =>
    navigation.navigate('TimesheetDay', {
      userId: viewedUser.id,
      date: dayDate,
    });

  return (
    <Screen
      title="Timesheet"
      subtitle={timesheet.isLoading ? 'Loading…' : viewedUser.colleagueName}
      actions={[viewedUser.action]}
      banner={<SyncBanner />}
      toolbar={<WeekSelector date={date} onChange={setDate} />}
      onRefresh={() => dispatch(synchronize())}
      footer={isForApproval && data && <ApprovalActions timesheet={data} />}
    >
      {isAdmin && !isFromPayroll && (
        <Card isList>
          <ListRow
            icon="account-group-outline"
            title="Team week and payroll"
            onPress={() => navigation.navigate('Payroll', { date })}
          />
        </Card>
      )}
      <TimesheetState timesheet={timesheet} userId={viewedUser.id}>
        {data?.approval && (
          <ApprovalBanner
            approval={data.approval}
            lateMinutes={data.lateMinutes}
          />
        )}
        <TotalCards rows={days} />
        <WeekChart days={days} today={today} onDayPress={openDay} />
      </TimesheetState>
      {!isForApproval && <OtherTimeButton />}
      <ColleagueSheet title="Whose timesheet?" {...viewedUser.sheetProps} />
    </Screen>
  );
};

export default TimesheetScreen;
