import SelectField from '../../../Control/SelectField';

const TIME_ZONE_OPTIONS = [
  { value: 'Australia/Sydney', label: 'Sydney and Canberra' },
  { value: 'Australia/Melbourne', label: 'Melbourne' },
  { value: 'Australia/Brisbane', label: 'Brisbane' },
  { value: 'Australia/Perth', label: 'Perth' },
  { value: 'Australia/Adelaide', label: 'Adelaide' },
  { value: 'Australia/Hobart', label: 'Hobart' },
  { value: 'Australia/Darwin', label: 'Darwin' },
  { value: 'Australia/Broken_Hill', label: 'Broken Hill' },
  { value: 'Australia/Lord_Howe', label: 'Lord Howe Island' },
  { value: 'Australia/Eucla', label: 'Eucla' },
];

// The API accepts any IANA zone, and one that is not offered here shows its name.
const TimeZoneField = fieldProps => (
  <SelectField
    options={TIME_ZONE_OPTIONS}
    placeholder={fieldProps.value}
    {...fieldProps}
  />
);

export default TimeZoneField;
