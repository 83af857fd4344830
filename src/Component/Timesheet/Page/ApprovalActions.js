import { needsApproval } from '@kelpie/rules/time/timesheet';
import { reopenTimesheet } from '../../../API/TimesheetAPI';
import Button from '../../../Control/Button';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showSuccessToast } from '../../../Utils/toast';
import ApproveButton from '../Control/ApproveButton';

/** An admin's buttons for one user's `timesheet`, as the server gave it. */
const ApprovalActions = ({ timesheet }) => {
  const { userId, weekStart, approval } = timesheet;
  const confirm = useConfirm();
  const writeReopening = useServerWrite(reopenTimesheet);

  const handleReopen = async () => {
    const isConfirmed = await confirm({
      title: 'Reopen this week?',
      message:
        'Its time can be changed again. If you have run payroll, check it against any changes.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed && (await writeReopening({ userId, weekOf: weekStart }))) {
      showSuccessToast('Week reopened');
    }
  };

  return (
    <>
      {needsApproval(timesheet) && (
        <ApproveButton
          title={approval ? 'Approve late time' : 'Approve week'}
          weekStart={weekStart}
          timesheets={[timesheet]}
        />
      )}
      {approval && (
        <Button
          title="Reopen week"
          variant="secondary"
          onPress={handleReopen}
        />
      )}
    </>
  );
};

export default ApprovalActions;
