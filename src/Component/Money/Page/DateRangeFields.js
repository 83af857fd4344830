import { formatLongDate } from '@kelpie/rules/billing/documentText';
import DateField from '../../../Control/DateField';
import FormField from '../../../Control/FormField';
import SelectField from '../../../Control/SelectField';

/** The `from` and `to` fields of `form`, whose values are `range`, with `presets` that fill both. */
const DateRangeFields = ({ form, range, presets }) => {
  const selectedPreset = presets.find(
    ({ from, to }) => from === range.from && to === range.to,
  );

  const validateRange = () => form.trigger('to');

  const applyPreset = label => {
    const { from, to } = presets.find(preset => preset.label === label);
    form.setValue('from', from);
    form.setValue('to', to, { shouldValidate: true });
  };

  const dateProps = {
    as: DateField,
    control: form.control,
    onChange: validateRange,
  };

  return (
    <>
      <SelectField
        label="Period"
        placeholder="Your own dates"
        options={presets.map(({ label, from, to }) => ({
          value: label,
          label,
          subtitle: `${formatLongDate(from)} to ${formatLongDate(to)}`,
        }))}
        value={selectedPreset?.label}
        onChange={applyPreset}
      />
      <FormField name="from" label="From" {...dateProps} />
      <FormField name="to" label="To" {...dateProps} />
    </>
  );
};

export default DateRangeFields;
