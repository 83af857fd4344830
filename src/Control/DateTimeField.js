import moment from 'moment';
import { useState } from 'react';
import { useServices } from '../Hooks/useServices';
import ButtonField from './ButtonField';

const FORMATS = {
  date: { valueFormat: 'YYYY-MM-DD', displayFormat: 'ddd D MMM YYYY' },
  time: { valueFormat: 'HH:mm', displayFormat: 'h:mm a' },
};

/** The base of DateField and TimeField: a box that opens the handed-in DateTimePicker. */
const DateTimeField = ({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}) => {
  const { DateTimePicker } = useServices();
  // Fixed on opening, so that a re-render does not reset the open picker.
  const [initialValue, setInitialValue] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const { valueFormat, displayFormat } = FORMATS[mode];

  const openPicker = () => {
    setInitialValue(value || moment().format(valueFormat));
    setIsOpen(true);
  };

  return (
    <>
      <ButtonField
        label={label}
        text={value && moment.utc(value, valueFormat).format(displayFormat)}
        onPress={openPicker}
        {...fieldProps}
      />
      {initialValue && (
        <DateTimePicker
          isVisible={isOpen}
          mode={mode}
          title={label}
          value={initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeField;
