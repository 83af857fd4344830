import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Touchable from '../../../Control/Touchable';
import { useStyles } from '../../../Hooks/useStyles';
import { radii, spacing } from '../../../Themes';
import { formatCount } from '@kelpie/rules/formatCount';

// Seven columns must fit the narrowest phone.
const MAX_FONT_SCALE = 1.4;

/** A day of the week strip or the month. A dot marks one with visits. */
const DayButton = ({
  date,
  visitCount = 0,
  isSelected,
  isToday,
  hasWeekday,
  onPress,
  style,
}) => {
  const styles = useStyles(createStyles);
  const day = moment(date);
  const textProps = {
    color: isSelected ? 'onPrimary' : 'text',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(isSelected)}
      aria-label={`${day.format('dddd D MMMM')}, ${formatCount(visitCount, 'visit')}`}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
        style,
      ]}
    >
      {hasWeekday && (
        <AppText variant="caption" {...textProps}>
          {day.format('ddd')}
        </AppText>
      )}
      <AppText variant="bodyStrong" {...textProps}>
        {day.date()}
      </AppText>
      <View style={[styles.dot, visitCount > 0 && styles.filledDot]} />
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    day: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: radii.card,
    },
    today: { borderColor: palette.link },
    selected: {
      borderColor: palette.primary,
      backgroundColor: palette.primary,
    },
    dot: { width: 6, height: 6, borderRadius: radii.pill },
    filledDot: { backgroundColor: palette.accent },
  });

export default DayButton;
