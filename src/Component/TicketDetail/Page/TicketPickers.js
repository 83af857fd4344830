import { canAssignTicket, canSeeTicket } from '@kelpie/rules/permissions';
import {
  getStatusOptions,
  STATUS_LABELS,
} from '@kelpie/rules/tickets/ticketStatus';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import PickerField from '../../../Control/PickerField';
import {
  assignTicket,
  changeStatus,
  queueTicketEdit,
} from '../../../Controller/Tickets/ticketEdits';
import {
  PRIORITY_OPTIONS,
  selectAssigneeOptions,
} from '../../../Controller/Tickets/ticketOptions';
import { useAction } from '../../../Hooks/useAction';
import { useConfirm } from '../../../Hooks/useConfirm';
import { selectCurrentUser, selectUserName } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
import { showSuccessToast } from '../../../Utils/toast';

const TicketPickers = ({ ticket, onSchedule }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const confirm = useConfirm();
  const user = useSelector(selectCurrentUser);
  const assigneeOptions = useSelector(selectAssigneeOptions);
  const assigneeName = useSelector(state =>
    selectUserName(state, ticket.assigneeId),
  );

  const chooseStatus = status =>
    status === 'scheduled'
      ? onSchedule()
      : runAction(changeStatus(ticket, status));

  const handOverTicket = async assigneeId => {
    const { label } = assigneeOptions.find(({ value }) => value === assigneeId);
    const isConfirmed = await confirm({
      title: `Assign this ticket to ${label}?`,
      message: 'You won’t be able to see it afterwards.',
      confirmLabel: 'Assign',
    });
    if (isConfirmed) {
      navigation.goBack();
      if (await runAction(assignTicket(ticket, assigneeId))) {
        showSuccessToast(`Assigned to ${label}`);
      }
    }
  };

  const chooseAssignee = assigneeId =>
    canSeeTicket(user, { ...ticket, assigneeId })
      ? runAction(assignTicket(ticket, assigneeId))
      : handOverTicket(assigneeId);

  return (
    <View style={styles.row}>
      <PickerField
        label="Status"
        options={getStatusOptions(ticket).map(value => ({
          value,
          label: STATUS_LABELS[value],
        }))}
        value={ticket.status}
        onChange={chooseStatus}
        style={styles.picker}
      />
      <PickerField
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={ticket.priority}
        onChange={priority => runAction(queueTicketEdit(ticket, { priority }))}
        style={styles.picker}
      />
      <PickerField
        label="Assignee"
        options={assigneeOptions.filter(({ value }) =>
          canAssignTicket(user, ticket, value),
        )}
        value={ticket.assigneeId}
        placeholder={assigneeName}
        onChange={chooseAssignee}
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
