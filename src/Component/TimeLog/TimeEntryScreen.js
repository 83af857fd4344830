import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { getCorrectionError } from '@kelpie/rules/time/timeEntry';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../Control/Banner';
import Button from '../../Control/Button';
import Card from '../../Control/Card';
import Screen from '../../Control/Screen';
import {
  queueTimeCorrection,
  queueTimeRemoval,
} from '../../Controller/Time/timeEntries';
import { useConfirm } from '../../Hooks/useConfirm';
import { useTimesheet } from '../../Hooks/useTimesheet';
import { selectCurrentUser, selectTimeZone } from '../../Redux/selectors';
import { formatEntryTicket } from '../../Utils/formatTimeEntry';
import { showSuccessToast } from '../../Utils/toast';
import EntryChips from './Control/EntryChips';
import EntrySummary from './Control/EntrySummary';
import CorrectionList from './Page/CorrectionList';
import TimeEntryFields from './Page/TimeEntryFields';
import { useTimeEntryForm } from './useTimeEntryForm';

/** Corrects or removes `entry`, or says why it is locked. */
const TimeEntryScreen = ({ route }) => {
  const { entry } = route.params;
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const user = useSelector(selectCurrentUser);
  const timeZone = useSelector(selectTimeZone);
  const form = useTimeEntryForm(entry);
  const timesheet = useTimesheet(
    entry.userId,
    toLocalDate(entry.start, timeZone),
  );
  // Only the timesheet says whether an entry is approved.
  const lockError = getCorrectionError(user, {
    ...entry,
    isApproved: timesheet.entries.find(({ id }) => id === entry.id)?.isApproved,
  });

  const handleSave = form.createSubmitHandler(
    values => form.isDirty && dispatch(queueTimeCorrection(entry, values)),
  );

  const handleRemove = async () => {
    const isConfirmed = await confirm({
      title: 'Remove this time?',
      message:
        'It no longer counts for pay or billing. The timesheet keeps a record of it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(queueTimeRemoval(entry));
      showSuccessToast('Time removed');
      form.closeScreen();
    }
  };

  return (
    <Screen
      title={lockError ? 'Time entry' : 'Correct time'}
      subtitle={formatEntryTicket(entry)}
      leading="close"
      footer={
        !lockError && <Button title="Save changes" onPress={handleSave} />
      }
    >
      {lockError ? (
        <>
          <Banner isInline icon="lock-outline" message={lockError.message} />
          <Card>
            <EntrySummary entry={entry} />
            <EntryChips entry={entry} />
          </Card>
        </>
      ) : (
        <>
          <TimeEntryFields form={form} entry={entry} />
          <Button
            title="Remove this time"
            icon="trash-can-outline"
            variant="dangerText"
            onPress={handleRemove}
          />
        </>
      )}
      <CorrectionList
        title="Earlier values"
        corrections={timesheet.data?.corrections.filter(
          correction => correction.timeEntryId === entry.id,
        )}
      />
    </Screen>
  );
};

export default TimeEntryScreen;
