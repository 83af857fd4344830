import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { useTheme } from '../Hooks/useTheme';
import {
  fonts,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  spacing,
  typography,
} from '../Themes';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';

const SECURE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** A labelled text input. `onChange` receives the text; other props go to TextInput. */
const TextField = ({
  label,
  value,
  onChange,
  error,
  hint,
  icon,
  prefix,
  trailing,
  multiline,
  isSecure = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const styles = useStyles(createStyles);
  const { palette, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      style={style}
    >
      {icon && (
        <Icon name={icon} size={22} color="muted" style={styles.leading} />
      )}
      {Boolean(prefix) && (
        <AppText color="muted" style={styles.leading}>
          {prefix}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error || hint}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        multiline={multiline}
        // Moving to the next field keeps the keyboard open.
        submitBehavior={
          inputProps.enterKeyHint === 'next' ? 'submit' : undefined
        }
        secureTextEntry={isSecure && !isRevealed}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={palette.muted}
        cursorColor={palette.link}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, multiline && styles.multiline, inputStyle]}
        {...(isSecure && SECURE_INPUT_PROPS)}
        {...inputProps}
      />
      {isSecure && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
    // No lineHeight: iOS draws a single-line input's text off centre with one.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TARGET_SIZE,
      padding: spacing.md,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: palette.text,
    },
    multiline: {
      ...typography.body,
      minHeight: 112,
      maxHeight: 220,
      textAlignVertical: 'top',
    },
  });

export default TextField;
