import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { radii, spacing } from '../Themes';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** Says why there is nothing to show and what to do next. `action` holds Button props. */
const EmptyState = ({
  icon = 'inbox-outline',
  tone = 'brand',
  title,
  message,
  action,
}) => {
  const { background, text } = useTheme().palette.tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: background }]}>
        <Icon name={icon} size={36} color={text} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      )}
      {action && (
        <Button variant="secondary" style={styles.action} {...action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radii.pill,
  },
  action: { marginTop: spacing.md },
});

export default EmptyState;
