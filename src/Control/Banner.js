import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { radii, spacing } from '../Themes';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A notice under the header or, with `isInline`, among cards. `action` holds Button props. */
const Banner = ({
  tone = 'info',
  icon,
  title,
  message,
  action,
  isInline,
  style,
}) => {
  const { background, text } = useTheme().palette.tones[tone];

  return (
    <View
      style={[
        styles.banner,
        isInline && styles.inline,
        { backgroundColor: background },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={text} />}
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.texts}
      >
        {Boolean(title) && (
          <AppText variant="captionStrong" color={text}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  inline: { paddingVertical: spacing.xs, borderRadius: radii.card },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  action: { maxWidth: '45%', marginRight: -spacing.sm },
});

export default Banner;
