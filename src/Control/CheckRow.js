import ListRow from './ListRow';

/** A checkbox with its label. The whole row is the tap target. */
const CheckRow = ({ label, hint, trailing, value, onChange, isDisabled }) => (
  <ListRow
    role="checkbox"
    aria-checked={Boolean(value)}
    icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
    iconColor={value ? 'link' : 'outline'}
    title={label}
    subtitle={hint}
    trailing={trailing}
    hasChevron={false}
    isDisabled={isDisabled}
    onPress={() => onChange(!value)}
  />
);

export default CheckRow;
