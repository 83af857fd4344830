import { getWeekStart } from '@kelpie/rules/dates/businessTime';
import { needsApproval } from '@kelpie/rules/time/timesheet';
import { useDispatch } from 'react-redux';
import { getPayrollFile, getTeamWeek } from '../../API/TimesheetAPI';
import Button from '../../Control/Button';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import WeekSelector from '../../Control/WeekSelector';
import { shareServerFile } from '../../Controller/Files/serverFiles';
import { useServerData } from '../../Hooks/useServerData';
import { useViewedDate } from '../../Hooks/useViewedDate';
import ApproveButton from './Control/ApproveButton';
import TotalCards from './Control/TotalCards';
import TeamGroup from './Page/TeamGroup';

/** The team's week that holds the param `date`, to approve and export. */
const PayrollScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const { date, setDate } = useViewedDate(route.params?.date);
  const weekStart = getWeekStart(date);
  const query = useServerData(getTeamWeek, { weekOf: weekStart });
  const members = query.data?.items ?? [];
  // A week with no time is approved too, so that time which syncs later is flagged.
  const pendingMembers = members.filter(needsApproval);
  const hasPendingTime = pendingMembers.some(member => member.totalMinutes > 0);

  const openTimesheet = ({ userId }) =>
    navigation.navigate('PayrollTimesheet', { userId, date });

  const footer = (
    <>
      <Button
        title="Share payroll CSV"
        icon="share-variant-outline"
        variant={hasPendingTime ? 'secondary' : 'primary'}
        isDisabled={members.every(member => member.totalMinutes === 0)}
        onPress={() => dispatch(shareServerFile(getPayrollFile(weekStart)))}
      />
      {hasPendingTime && (
        <ApproveButton
          title="Approve all"
          weekStart={weekStart}
          timesheets={pendingMembers}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Payroll"
      banner={<SyncBanner />}
      toolbar={<WeekSelector date={date} onChange={setDate} />}
      onRefresh={query.refetch}
      footer={query.data && footer}
    >
      <QueryState query={query} errorTitle="Couldn’t load the team’s week">
        {() => (
          <>
            <TotalCards rows={members} />
            <TeamGroup
              title="Employees"
              members={members.filter(member => !member.isContractor)}
              onMemberPress={openTimesheet}
            />
            <TeamGroup
              title="Contractors"
              members={members.filter(member => member.isContractor)}
              onMemberPress={openTimesheet}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default PayrollScreen;
