import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Chip from '../../../Control/Chip';
import Icon from '../../../Control/Icon';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatDayAndTime } from '../../../Utils/formatDate';
import { getNotificationIcon } from '../notificationIcons';

const NotificationCard = ({ notification, onPress }) => {
  const timeZone = useSelector(selectTimeZone);
  const { type, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;

  return (
    <Card onPress={() => onPress(notification)} style={styles.card}>
      <Icon
        name={getNotificationIcon(type)}
        color={isUnread ? 'link' : 'muted'}
      />
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText color={isUnread ? 'text' : 'muted'}>{body}</AppText>
        <View style={styles.footer}>
          <AppText variant="caption" color="muted">
            {formatDayAndTime(createdAt, timeZone)}
          </AppText>
          {isUnread && <Chip label="Unread" tone="brand" />}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default NotificationCard;
