import { formatWeek } from '@kelpie/rules/dates/businessTime';
import { formatDuration } from '@kelpie/rules/dates/duration';
import { sumMinutes } from '@kelpie/rules/time/timesheet';
import { approveTimesheets } from '../../../API/TimesheetAPI';
import Button from '../../../Control/Button';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { formatCount } from '@kelpie/rules/formatCount';
import { showSuccessToast } from '../../../Utils/toast';

/** Approves `timesheets`, each `{ userId, totalMinutes }`. Other props go to Button. */
const ApproveButton = ({ weekStart, timesheets, ...buttonProps }) => {
  const confirm = useConfirm();
  const writeApproval = useServerWrite(approveTimesheets);

  const handlePress = async () => {
    const minutes = sumMinutes(timesheets, 'totalMinutes');
    const isConfirmed = await confirm({
      title: `Approve ${formatCount(timesheets.length, 'timesheet')}?`,
      message: `${formatDuration(minutes)} for ${formatWeek(weekStart)}. Approved time can’t be changed unless you reopen the week.`,
      confirmLabel: 'Approve and lock',
    });
    const request = {
      weekOf: weekStart,
      timesheets: timesheets.map(({ userId, totalMinutes }) => ({
        userId,
        totalMinutes,
      })),
    };
    if (isConfirmed && (await writeApproval(request))) {
      showSuccessToast('Week approved');
    }
  };

  return <Button onPress={handlePress} {...buttonProps} />;
};

export default ApproveButton;
