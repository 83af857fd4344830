import { canSeeTicket, isAdmin } from '@kelpie/rules/permissions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../Control/Button';
import FormField from '../../Control/FormField';
import PickerField from '../../Control/PickerField';
import Screen from '../../Control/Screen';
import SectionTitle from '../../Control/SectionTitle';
import {
  EMPTY_CONTACT,
  newTicketFormSchema,
  queueNewTicket,
} from '../../Controller/Tickets/ticketForms';
import {
  PRIORITY_OPTIONS,
  selectAssigneeOptions,
} from '../../Controller/Tickets/ticketOptions';
import { generateId } from '../../Core/generateId';
import { useAction } from '../../Hooks/useAction';
import { useFormSubmit } from '../../Hooks/useFormSubmit';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { selectCurrentUser } from '../../Redux/selectors';
import { spacing } from '../../Themes';
import { showSuccessToast } from '../../Utils/toast';
import SiteFields from '../Customers/Control/SiteFields';
import CustomerFields from './Page/CustomerFields';

/** A phoned-in job. The optional route param `customer` is chosen to begin with. */
const NewTicketScreen = ({ navigation, route }) => {
  const initialCustomer = route.params?.customer ?? null;
  const runAction = useAction();
  const user = useSelector(selectCurrentUser);
  const assigneeOptions = useSelector(selectAssigneeOptions);
  const [ticketId] = useState(generateId);
  const form = useSchemaForm(newTicketFormSchema, {
    id: ticketId,
    chosenCustomer: initialCustomer,
    customer: EMPTY_CONTACT,
    subject: '',
    enquiry: '',
    siteAddress: initialCustomer?.siteAddress ?? '',
    suburb: initialCustomer?.suburb ?? '',
    priority: 'normal',
    assigneeId: isAdmin(user) ? null : user.id,
  });
  const { control, getValues, setValue } = form;

  // The site follows the chosen customer, unless the user typed another.
  const copyCustomerSite = (customer, previousCustomer) => {
    const siteFields = ['siteAddress', 'suburb'];
    if (
      siteFields.every(
        field => getValues(field) === (previousCustomer?.[field] ?? ''),
      )
    ) {
      siteFields.forEach(field => setValue(field, customer?.[field] ?? ''));
    }
  };

  const showCreatedTicket = () => {
    if (canSeeTicket(user, { assigneeId: getValues('assigneeId') })) {
      navigation.replace('TicketDetail', { ticketId });
    } else {
      showSuccessToast('Ticket saved for your colleague');
      navigation.goBack();
    }
  };

  const createTicket = useFormSubmit(
    form,
    body => runAction(queueNewTicket(body, getValues('chosenCustomer'))),
    showCreatedTicket,
  );

  return (
    <Screen
      title="New ticket"
      leading="close"
      footer={<Button title="Create ticket" onPress={createTicket} />}
    >
      <CustomerFields form={form} onChoose={copyCustomerSite} />
      <FormField
        control={control}
        name="subject"
        label="Subject"
        placeholder="What needs doing?"
      />
      <View style={styles.pickers}>
        <FormField
          control={control}
          name="priority"
          as={PickerField}
          label="Priority"
          options={PRIORITY_OPTIONS}
          style={styles.picker}
        />
        <FormField
          control={control}
          name="assigneeId"
          as={PickerField}
          label="Assignee"
          options={assigneeOptions}
          style={styles.picker}
        />
      </View>
      <SectionTitle>Optional</SectionTitle>
      <SiteFields control={control} />
      <FormField
        control={control}
        name="enquiry"
        label="Details"
        placeholder="What the customer told you"
        multiline
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: spacing.sm },
  picker: { flex: 1 },
});

export default NewTicketScreen;
