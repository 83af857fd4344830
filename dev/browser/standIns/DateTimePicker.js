import FieldFrame from '../../../src/Control/FieldFrame';
import PickerSheet from '../../../src/Control/PickerSheet';
import { useTheme } from '../../../src/Hooks/useTheme';
import { fonts, spacing } from '../../../src/Themes';

/** The browser's own date or time input, named "Selected date" or "Selected time", in a sheet with Done. */
const DateTimePicker = ({ mode, minimumDate, maximumDate, ...sheetProps }) => {
  const { palette, isDark } = useTheme();
  const inputStyle = {
    flex: 1,
    padding: spacing.lg,
    border: 0,
    background: 'none',
    font: `18px ${fonts.regular}`,
    color: palette.text,
    colorScheme: isDark ? 'dark' : 'light',
  };

  return (
    <PickerSheet {...sheetProps}>
      {(draft, setDraft) => (
        <FieldFrame>
          <input
            aria-label={`Selected ${mode}`}
            type={mode}
            value={draft}
            min={minimumDate}
            max={maximumDate}
            onChange={event => setDraft(event.target.value)}
            style={inputStyle}
          />
        </FieldFrame>
      )}
    </PickerSheet>
  );
};

export default DateTimePicker;
