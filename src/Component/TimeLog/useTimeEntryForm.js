import { addDuration, MINUTE_MS } from '@kelpie/rules/dates/duration';
import { getDurationMs, toLocalPeriod } from '@kelpie/rules/dates/period';
import { MAX_ENTRY_MS } from '@kelpie/rules/time/timeEntry';
import {
  createTimeEntryFormSchema,
  toPeriod,
} from '@kelpie/rules/time/timeEntryForm';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { selectTimeZone } from '../../Redux/selectors';
import { showTimeSavedToast } from '../../Utils/showTimeSavedToast';

/**
 * The state of TimeEntryFields, opened on `entry`. A preset duration keeps the
 * start and moves the end; with `countsBackFromEnd` it does the reverse until
 * the user chooses a start. With `isEndUnknown`, the end starts empty.
 */
export const useTimeEntryForm = (entry, options = {}) => {
  const { countsBackFromEnd = false, isEndUnknown = false } = options;
  const navigation = useNavigation();
  const timeZone = useSelector(selectTimeZone);
  const [exactPeriod, setExactPeriod] = useState(entry);
  const [isStartFixed, setIsStartFixed] = useState(!countsBackFromEnd);

  const schema = useMemo(
    () => createTimeEntryFormSchema(timeZone, exactPeriod),
    [timeZone, exactPeriod],
  );
  const form = useSchemaForm(schema, {
    ...toLocalPeriod(entry, timeZone),
    ...(isEndUnknown && { endTime: '', endsNextDay: false }),
    billable: entry.billable,
    description: entry.description,
  });
  const values = useWatch({ control: form.control });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const getPeriod = () => {
    const localPeriod = form.getValues();
    const endTime = localPeriod.endTime || localPeriod.startTime;
    return toPeriod({ ...localPeriod, endTime }, timeZone, exactPeriod);
  };

  const setValues = changes =>
    Object.entries(changes).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );

  const validatePeriod = () => form.trigger(['date', 'startTime', 'endTime']);

  const handleTimeChange = () => {
    // No overnight entry is this long, so the user means the same day.
    if (getDurationMs(getPeriod()) > MAX_ENTRY_MS) {
      setValues({ endsNextDay: false });
    }
    validatePeriod();
  };

  const handleStartChange = () => {
    setIsStartFixed(true);
    handleTimeChange();
  };

  const setDuration = minutes => {
    const { start, end } = getPeriod();
    const period = isStartFixed
      ? { start, end: addDuration(start, minutes * MINUTE_MS) }
      : { start: addDuration(end, -minutes * MINUTE_MS), end };
    setExactPeriod(period);
    setValues(toLocalPeriod(period, timeZone));
    form.clearErrors(['startTime', 'endTime']);
  };

  // A screen that is sliding away is not focused, but can still be tapped.
  const closeScreen = () => {
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  };

  const createSubmitHandler = saveEntry =>
    form.handleSubmit(async validEntry => {
      if (navigation.isFocused()) {
        await saveEntry(validEntry);
        showTimeSavedToast(validEntry);
        closeScreen();
      }
    });

  return {
    control: form.control,
    isDirty,
    values,
    changedDetails: {
      ...(dirtyFields.billable && { billable: values.billable }),
      ...(dirtyFields.description && { description: values.description }),
    },
    validEntry: schema.safeParse(values).data,
    validatePeriod,
    handleStartChange,
    handleTimeChange,
    setDuration,
    closeScreen,
    createSubmitHandler,
  };
};
