import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { fonts, spacing } from '../Themes';
import AppText from './AppText';
import Card from './Card';
import ErrorText from './ErrorText';
import Icon from './Icon';
import PickerSheet from './PickerSheet';

// Picker items take strings, while an option's value may be null.
const toItemValue = value => JSON.stringify(value ?? null);

/**
 * A compact box on the platform's picker: a dialog on Android, a wheel in a sheet on iOS.
 * `options` is a list of `{ value, label }`; `placeholder` labels a `value` that is not among them.
 */
const PickerField = ({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  error,
  style,
}) => {
  const styles = useStyles(createStyles);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const text = selectedOption?.label ?? placeholder;
  const items = selectedOption ? options : [{ value, label: text }, ...options];
  const hasWheel = Platform.OS === 'ios';

  const handleChange = itemValue => {
    if (itemValue !== toItemValue(value)) {
      onChange(JSON.parse(itemValue));
    }
  };

  const pickerItems = items.map(item => (
    <Picker.Item
      key={toItemValue(item.value)}
      label={item.label}
      value={toItemValue(item.value)}
    />
  ));

  const summary = (
    <>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.value}>
          {text}
        </AppText>
        <Icon name="menu-down" size={20} />
      </View>
      <ErrorText message={error} />
    </>
  );

  if (!hasWheel) {
    return (
      <Card style={[styles.box, style]}>
        {summary}
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={toItemValue(value)}
          onValueChange={handleChange}
          style={styles.overlay}
        >
          {pickerItems}
        </Picker>
      </Card>
    );
  }

  return (
    <>
      <Card
        aria-label={`${label}, ${text}`}
        onPress={() => setIsWheelOpen(true)}
        style={[styles.box, style]}
      >
        {summary}
      </Card>
      <PickerSheet
        isVisible={isWheelOpen}
        title={label}
        value={toItemValue(value)}
        onChange={handleChange}
        onClose={() => setIsWheelOpen(false)}
      >
        {(draft, setDraft) => (
          <Picker
            accessibilityLabel={label}
            selectedValue={draft}
            onValueChange={itemValue => setDraft(itemValue)}
            itemStyle={styles.wheelItem}
          >
            {pickerItems}
          </Picker>
        )}
      </PickerSheet>
    </>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    box: {
      maxWidth: '100%',
      gap: 0,
      paddingVertical: spacing.sm,
      paddingRight: spacing.xs,
    },
    valueRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    value: { flexShrink: 1 },
    // The picker takes the taps unseen. TalkBack skips a view whose opacity is 0.
    overlay: {
      position: 'absolute',
      top: 0,
      left: 0,
      width: '100%',
      height: '100%',
      opacity: 0.002,
    },
    wheelItem: { fontFamily: fonts.regular, color: palette.text },
  });

export default PickerField;
