import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { radii, spacing } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';

/** A read-only pill. `tone` is a key of `palette.tones`. */
const Chip = ({ label, tone = 'neutral', icon, style }) => {
  const { background, text } = useTheme().palette.tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <AppText
        variant="captionStrong"
        color={text}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default Chip;
