import {
  getInitialBooking,
  moveBookingStart,
  toVisit,
  VISIT_ORDER_MESSAGE,
} from '@kelpie/rules/tickets/booking';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import DateField from '../../../Control/DateField';
import ErrorText from '../../../Control/ErrorText';
import Sheet from '../../../Control/Sheet';
import TimeField from '../../../Control/TimeField';
import {
  bookVisit,
  queueTicketEdit,
} from '../../../Controller/Tickets/ticketEdits';
import { useAction } from '../../../Hooks/useAction';
import { useConfirm } from '../../../Hooks/useConfirm';
import { selectTimeZone } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { formatTicketLabel } from '../../../Utils/formatTicketNumber';
import { formatVisit } from '../../../Utils/formatVisit';
import ClashWarning from '../Control/ClashWarning';

/** Books, moves or cancels the ticket's visit. With `setsStatus`, saving also makes it Scheduled. */
const BookingSheet = ({ ticket, setsStatus, isVisible, onClose }) => {
  const runAction = useAction();
  const confirm = useConfirm();
  const timeZone = useSelector(selectTimeZone);
  const [editedBooking, setEditedBooking] = useState(null);
  const booking =
    editedBooking ?? getInitialBooking(ticket, Date.now(), timeZone);
  const visit = toVisit(booking, timeZone);
  const isValid = visit.scheduledStart < visit.scheduledEnd;
  const isBooked = ticket.scheduledStart !== null;

  const saveEdit = async edit => {
    if (await runAction(edit)) {
      onClose();
    }
  };

  const cancelVisit = async () => {
    const isConfirmed = await confirm({
      title: 'Cancel this visit?',
      message: `${formatVisit(ticket, timeZone)} comes off the schedule.`,
      confirmLabel: 'Cancel visit',
      cancelLabel: 'Keep visit',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveEdit(queueTicketEdit(ticket, { scheduledStart: null }));
    }
  };

  const footer = (
    <Button
      title="Save visit"
      isDisabled={!isValid}
      onPress={() => saveEdit(bookVisit(ticket, visit, { setsStatus }))}
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={isBooked ? 'Change the visit' : 'Book a visit'}
      subtitle={formatTicketLabel(ticket)}
      footer={footer}
      isDirty={editedBooking !== null}
      onClose={onClose}
      onClosed={() => setEditedBooking(null)}
    >
      <DateField
        label="Date"
        value={booking.date}
        onChange={date => setEditedBooking({ ...booking, date })}
      />
      <View style={styles.times}>
        <TimeField
          label="Start"
          value={booking.startTime}
          onChange={startTime =>
            setEditedBooking(moveBookingStart(booking, startTime, timeZone))
          }
          style={styles.time}
        />
        <TimeField
          label="End"
          value={booking.endTime}
          onChange={endTime => setEditedBooking({ ...booking, endTime })}
          style={styles.time}
        />
      </View>
      {!isValid && <ErrorText message={VISIT_ORDER_MESSAGE} />}
      {isValid && ticket.assigneeId && (
        <ClashWarning ticket={{ ...ticket, ...visit }} date={booking.date} />
      )}
      {!ticket.assigneeId && (
        <Banner
          isInline
          icon="account-question-outline"
          message="The visit appears on a schedule once this ticket is assigned."
        />
      )}
      {isBooked && (
        <Button
          title="Cancel visit"
          icon="calendar-remove-outline"
          variant="dangerText"
          onPress={cancelVisit}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
});

export default BookingSheet;
