import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { shadows, spacing } from '../Themes';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const APPEARANCES = {
  success: { icon: 'check-circle', color: 'success' },
  error: { icon: 'alert-circle', color: 'danger' },
  info: { icon: 'information', color: 'link' },
};

/** One toast, with an edge and icon in the colour of its `type`. */
const ToastCard = ({ type, message, detail, isVisible }) => {
  const { palette } = useTheme();
  const { icon, color } = APPEARANCES[type];

  return (
    <Card
      accessible
      role="alert"
      aria-hidden={!isVisible}
      edgeColor={palette[color]}
      style={styles.toast}
    >
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{message}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});

export default ToastCard;
