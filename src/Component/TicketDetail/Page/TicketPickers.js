import { canAssignTicket } from '@kelpie/rules/permissions';
import { PRIORITY_LABELS } from '@kelpie/rules/ticketPriority';
import { STATUS_LABELS, getStatusOptions } from '@kelpie/rules/ticketStatus';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import PickerField from '../../../Control/PickerField';
import {
  assignTicket,
  changeStatus,
  queueTicketEdit,
} from '../../../Controller/Tickets/ticketEdits';
import { useAction } from '../../../Hooks/useAction';
import { selectColleagues, selectCurrentUser } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';

const TicketPickers = ({ ticket }) => {
  const runAction = useAction();
  const user = useSelector(selectCurrentUser);
  const colleagues = useSelector(selectColleagues);

  const assigneeOptions = [
    { value: null, label: 'Unassigned' },
    ...colleagues.map(({ id, name }) => ({
      value: id,
      label: id === user.id ? 'You' : name,
    })),
  ].filter(({ value }) => canAssignTicket(user, ticket, value));

  return (
    <View style={styles.row}>
      <PickerField
        label="Status"
        options={getStatusOptions(ticket).map(value => ({
          value,
          label: STATUS_LABELS[value],
        }))}
        value={ticket.status}
        onChange={status => runAction(changeStatus(ticket, status))}
        style={styles.picker}
      />
      <PickerField
        label="Priority"
        options={Object.entries(PRIORITY_LABELS).map(([value, label]) => ({
          value,
          label,
        }))}
        value={ticket.priority}
        onChange={priority => runAction(queueTicketEdit(ticket, { priority }))}
        style={styles.picker}
      />
      <PickerField
        label="Assignee"
        options={assigneeOptions}
        value={ticket.assigneeId}
        onChange={assigneeId => runAction(assignTicket(ticket, assigneeId))}
        style={styles.picker}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  picker: { flexGrow: 1 },
});

export default TicketPickers;
