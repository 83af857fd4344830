import { countMinutes } from '@kelpie/rules/dates/period';
import { getPeriodError } from '@kelpie/rules/time/timeEntry';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../Control/Banner';
import Button from '../../Control/Button';
import Screen from '../../Control/Screen';
import { discardTimer, stopTimer } from '../../Controller/Time/timer';
import { useConfirm } from '../../Hooks/useConfirm';
import { selectCurrentUser } from '../../Redux/selectors';
import { formatEntryTicket } from '../../Utils/formatTimeEntry';
import TimeEntryFields from './Page/TimeEntryFields';
import { useTimeEntryForm } from './useTimeEntryForm';

/** Stops the running `timer` with adjusted values, or discards it. */
const TimerScreen = ({ route }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const user = useSelector(selectCurrentUser);
  const [entry] = useState(() => ({
    ...route.params.timer,
    userId: user.id,
    end: new Date().toISOString(),
  }));
  const periodError = getPeriodError(entry);
  const form = useTimeEntryForm(entry, { isEndUnknown: periodError !== null });

  const handleSave = form.createSubmitHandler(values =>
    dispatch(stopTimer(values)),
  );

  const handleDiscard = async () => {
    const isConfirmed = await confirm({
      title: 'Discard this timer?',
      message: 'Its time won’t be saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardTimer());
      form.closeScreen();
    }
  };

  return (
    <Screen
      title="Timer"
      subtitle={formatEntryTicket(entry)}
      leading="close"
      footer={<Button title="Stop and save" onPress={handleSave} />}
    >
      {periodError && countMinutes(entry) !== 0 && (
        <Banner
          isInline
          tone="warning"
          icon="timer-alert-outline"
          title="When did you finish?"
          message={`${periodError}. Choose the true end.`}
        />
      )}
      <TimeEntryFields form={form} entry={entry} />
      <Button
        title="Discard timer"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={handleDiscard}
      />
    </Screen>
  );
};

export default TimerScreen;
