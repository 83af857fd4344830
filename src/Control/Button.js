import { Button as RneuiButton } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { useSingleFlight } from '../Hooks/useSingleFlight';
import { useStyles } from '../Hooks/useStyles';
import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  opacities,
  radii,
  spacing,
} from '../Themes';
import { recordTap } from '../Utils/recentTap';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';

const VARIANTS = {
  primary: { type: 'solid', fillColor: 'primary', titleColor: 'onPrimary' },
  danger: { type: 'solid', fillColor: 'error', titleColor: 'onDanger' },
  secondary: { type: 'outline', titleColor: 'link' },
  text: { type: 'clear', titleColor: 'link' },
  dangerText: { type: 'clear', titleColor: 'danger' },
};

const getPressedStyle = ({ pressed }) =>
  pressed && { opacity: opacities.pressed };

/** A labelled button. While a promise returned by `onPress` is pending, it shows progress and ignores taps. */
const Button = ({
  title,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  onPress,
  style,
  ...buttonProps
}) => {
  const styles = useStyles(createStyles);
  const [runAction, isPending] = useSingleFlight(isLoading ? null : onPress);
  const { type, fillColor, titleColor } = VARIANTS[variant];
  const isBusy = isLoading || isPending;
  const color = isDisabled ? 'muted' : titleColor;

  const handlePress = event => {
    recordTap(event);
    runAction();
  };

  return (
    <RneuiButton
      aria-label={title}
      aria-busy={isBusy}
      type={type}
      color={fillColor}
      radius={radii.card}
      disabled={isDisabled}
      onPress={handlePress}
      android_ripple={null}
      style={getPressedStyle}
      containerStyle={style}
      buttonStyle={[styles.button, styles[type]]}
      disabledStyle={type !== 'clear' && styles.disabled}
      {...buttonProps}
    >
      {isBusy && <Spinner aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.title}
      >
        {title}
      </AppText>
    </RneuiButton>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    button: {
      minWidth: MIN_TARGET_SIZE,
      minHeight: 52,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    outline: {
      borderWidth: 1,
      borderColor: palette.link,
      backgroundColor: palette.card,
    },
    clear: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
    disabled: { borderColor: palette.line, backgroundColor: palette.fill },
    title: { flexShrink: 1 },
  });

export default Button;
