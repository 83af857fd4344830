import { StyleSheet, View } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '../Themes';
import AppText from './AppText';
import Touchable from './Touchable';

/** Filled tabs, which wrap under large text. `options` is a list of `{ value, label, count }`. */
const Tabs = ({ options, value, onChange, style }) => {
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" style={[styles.tabs, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              options.length === 2 && styles.halfWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </AppText>
            {Number.isInteger(option.count) && (
              <View style={styles.count}>
                <AppText
                  variant="captionStrong"
                  isTabular
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {option.count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tab: {
      flexGrow: 1,
      minWidth: '18%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 6,
      borderRadius: radii.card,
      backgroundColor: palette.fill,
    },
    halfWidth: { minWidth: '45%' },
    selected: { backgroundColor: palette.primary },
    count: {
      minWidth: 24,
      alignItems: 'center',
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      backgroundColor: palette.card,
    },
  });

export default Tabs;
