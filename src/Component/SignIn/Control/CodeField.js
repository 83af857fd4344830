import {
  CODE_LENGTH,
  extractCodeDigits,
} from '@kelpie/rules/users/authSchemas';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../../Control/AppText';
import { useStyles } from '../../../Hooks/useStyles';
import { useTheme } from '../../../Hooks/useTheme';
import { radii, spacing, typography } from '../../../Themes';

/** A box for each digit, under one real input so that paste and autofill work. */
const CodeField = ({ value, onChange, hasError, ...inputProps }) => {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // Typing or pasting after a complete code starts a new one.
  const handleChangeText = text => {
    const digits = extractCodeDigits(text);
    const startsNewCode =
      value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const newDigits = startsNewCode ? digits.replace(value, '') : digits;
    onChange(newDigits.slice(0, CODE_LENGTH));
  };

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.focused,
              hasError && styles.invalid,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Code"
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: radii.card,
    },
    focused: { borderWidth: 2, borderColor: palette.link },
    invalid: { borderColor: palette.danger },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: {
      opacity: 0.02,
      color: 'transparent',
      fontSize: typography.body.fontSize,
    },
  });

export default CodeField;
