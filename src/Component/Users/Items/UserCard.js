import { isAdmin } from '@kelpie/rules/permissions';
import { ROLE_LABELS } from '@kelpie/rules/users/userLabels';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Chip from '../../../Control/Chip';
import Icon from '../../../Control/Icon';
import { spacing } from '../../../Themes';
import UserAvatar from '../Control/UserAvatar';

const getStatusChip = user => {
  if (!user.active) {
    return { label: 'Disabled', tone: 'danger' };
  }
  if (user.lockedUntil) {
    return { label: 'Locked', tone: 'danger', icon: 'lock-outline' };
  }
  return user.mustChangePassword
    ? { label: 'Temporary password', tone: 'warning' }
    : null;
};

const UserCard = ({ user, onPress }) => {
  const statusChip = getStatusChip(user);

  return (
    <Card onPress={onPress} style={styles.card}>
      <UserAvatar user={user} />
      <View style={styles.details}>
        <AppText variant="heading">{user.name}</AppText>
        <AppText variant="caption" color="muted">
          {user.email}
        </AppText>
        <View style={styles.chips}>
          <Chip
            label={ROLE_LABELS[user.role]}
            tone={isAdmin(user) ? 'violet' : 'info'}
          />
          {user.isContractor && <Chip label="Contractor" tone="neutral" />}
          {statusChip && <Chip {...statusChip} />}
        </View>
      </View>
      {onPress && <Icon name="chevron-right" color="muted" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});

export default UserCard;
