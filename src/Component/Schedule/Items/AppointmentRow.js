import { formatSiteAddress } from '@kelpie/rules/customers/siteAddress';
import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import IconButton from '../../../Control/IconButton';
import StatusChip from '../../../Control/StatusChip';
import { useHasLargeText } from '../../../Hooks/useHasLargeText';
import { selectTimeZone } from '../../../Redux/selectors';
import { MIN_TARGET_SIZE, spacing } from '../../../Themes';
import { openDialler, openMaps } from '../../../Utils/contactLinks';
import { formatTime } from '../../../Utils/formatDate';
import SyncMark from '../../TicketDetail/Control/SyncMark';

const TIME_COLUMN_WIDTH = 72;
const MAX_TIME_COLUMN_SCALE = 1.3;

/** A visit on the agenda of `date`. */
const AppointmentRow = ({ appointment, date }) => {
  const navigation = useNavigation();
  const timeZone = useSelector(selectTimeZone);
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const { scheduledStart, scheduledEnd, customerName, customerPhone } =
    appointment;
  const address = formatSiteAddress(appointment);
  const timeWidth =
    TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_COLUMN_SCALE);

  const formatBound = instant => {
    const boundDate = toLocalDate(instant, timeZone);
    const time = formatTime(instant, timeZone);
    return boundDate === date
      ? time
      : `${time}\n${moment(boundDate).format('ddd D')}`;
  };

  const openTicket = () =>
    navigation.navigate('TicketDetail', { ticketId: appointment.id });

  // The buttons lie over the card, as a screen reader can't reach one nested in it.
  return (
    <View style={styles.row}>
      <View style={[styles.times, { width: timeWidth }]}>
        <AppText variant="captionStrong">{formatBound(scheduledStart)}</AppText>
        {scheduledEnd && (
          <AppText variant="caption" color="muted">
            {formatBound(scheduledEnd)}
          </AppText>
        )}
      </View>
      <Card onPress={openTicket} style={styles.card}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {customerName}
        </AppText>
        <AppText numberOfLines={2}>{appointment.subject}</AppText>
        {Boolean(address) && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {address}
          </AppText>
        )}
        {appointment.hasUnsentChanges && <SyncMark syncState="waiting" />}
        <View
          style={[
            styles.status,
            hasLargeText ? styles.aboveActions : styles.besideActions,
          ]}
        >
          <StatusChip status={appointment.status} />
        </View>
      </Card>
      <View style={styles.actions}>
        {Boolean(customerPhone) && (
          <IconButton
            icon="phone-outline"
            label={`Call ${customerName}`}
            color="link"
            onPress={() => openDialler(customerPhone)}
          />
        )}
        {Boolean(address) && (
          <IconButton
            icon="navigation-variant-outline"
            label={`Navigate to ${address}`}
            color="link"
            onPress={() => openMaps(appointment)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  times: { paddingTop: spacing.md },
  card: { flex: 1 },
  status: { marginTop: spacing.xs },
  besideActions: { marginRight: 2 * MIN_TARGET_SIZE - spacing.md },
  aboveActions: { marginBottom: MIN_TARGET_SIZE - spacing.md },
  actions: { position: 'absolute', right: 0, bottom: 0, flexDirection: 'row' },
});

// A change to any ticket rebuilds every appointment.
const arePropsEqual = (previous, next) =>
  previous.date === next.date &&
  shallowEqual(previous.appointment, next.appointment);

export default memo(AppointmentRow, arePropsEqual);
