import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Icon from '../../../Control/Icon';
import { selectTimeZone, selectUserName } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatTimestamp } from '../../../Utils/formatDate';
import SyncMark from './SyncMark';

/**
 * The frame of a timeline row. Its heading is `title`, the name of `userId` if
 * given, and `record.createdAt`; `trailing` ends that line. `tint` is
 * `{ background, border, text }`. Other props go to Card.
 */
const TimelineCard = ({
  record,
  icon,
  title,
  userId,
  tint,
  trailing,
  children,
  ...cardProps
}) => {
  const timeZone = useSelector(selectTimeZone);
  const userName = useSelector(
    state => userId && selectUserName(state, userId),
  );
  const color = tint?.text ?? 'muted';
  const heading = [title, userName, formatTimestamp(record.createdAt, timeZone)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      style={
        tint && {
          backgroundColor: tint.background,
          borderColor: tint.border ?? tint.background,
        }
      }
      {...cardProps}
    >
      <View style={styles.headingRow}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="caption" color={color} style={styles.heading}>
          {heading}
        </AppText>
        {trailing}
      </View>
      {children}
      <SyncMark syncState={record.syncState} />
    </Card>
  );
};

const styles = StyleSheet.create({
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  heading: { flex: 1 },
});

export default TimelineCard;
