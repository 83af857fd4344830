import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PickerSheet from '../src/Control/PickerSheet';
import { useTheme } from '../src/Hooks/useTheme';

const MONDAY = 1;
// Times are edited on a date without a daylight saving change, so every time exists.
const REFERENCE_DATE = '2024-01-10';

const toDate = (mode, value) =>
  moment(
    mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`,
  ).toDate();

const toValue = (mode, date) =>
  moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');

const toDateLimits = ({ minimumDate, maximumDate }) => ({
  minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
  maximumDate: maximumDate
    ? moment(maximumDate).endOf('day').toDate()
    : undefined,
});

const AndroidPicker = ({
  isVisible,
  mode,
  value,
  onChange,
  onClose,
  ...limits
}) => {
  const handleValueChange = useEffectEvent(date => {
    onClose();
    onChange(toValue(mode, date));
  });

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toDate(mode, value),
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: onClose,
      onError: onClose,
      ...toDateLimits(limits),
    }),
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [isVisible, mode]);

  return null;
};

const IosPicker = ({ mode, minimumDate, maximumDate, ...sheetProps }) => {
  const { palette, isDark } = useTheme();

  return (
    <PickerSheet {...sheetProps}>
      {(draft, setDraft) => (
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={toDate(mode, draft)}
          onValueChange={(event, date) => setDraft(toValue(mode, date))}
          accentColor={palette.link}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.picker}
          {...toDateLimits({ minimumDate, maximumDate })}
        />
      )}
    </PickerSheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

/** The platform's picker for a 'YYYY-MM-DD' date or an 'HH:mm' time, as DateTimeField uses it. */
const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

export default DateTimePicker;
