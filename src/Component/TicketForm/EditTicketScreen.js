import { useState } from 'react';
import Button from '../../Control/Button';
import FormField from '../../Control/FormField';
import Screen from '../../Control/Screen';
import SectionTitle from '../../Control/SectionTitle';
import {
  EMPTY_CONTACT,
  editTicketFormSchema,
  queueChangedFields,
} from '../../Controller/Tickets/ticketForms';
import { useAction } from '../../Hooks/useAction';
import { useFormSubmit } from '../../Hooks/useFormSubmit';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { useTicket } from '../../Hooks/useTicket';
import { formatTicketLabel } from '../../Utils/formatTicketNumber';
import SiteFields from '../Customers/Control/SiteFields';
import MissingTicketScreen from '../TicketDetail/MissingTicketScreen';
import CustomerFields from './Page/CustomerFields';

const EditTicketScreen = ({ route }) => {
  const { ticketId } = route.params;
  const runAction = useAction();
  // The ticket as the form first showed it, which is what the user's edits differ from.
  const [ticket] = useState(useTicket(ticketId));
  const form = useSchemaForm(editTicketFormSchema, {
    subject: ticket?.subject,
    siteAddress: ticket?.siteAddress,
    suburb: ticket?.suburb,
    chosenCustomer: ticket?.customer,
    customer: EMPTY_CONTACT,
  });

  const saveTicket = useFormSubmit(form, body =>
    runAction(
      queueChangedFields(ticket, body, form.getValues('chosenCustomer')),
    ),
  );

  if (!ticket) {
    return <MissingTicketScreen ticketId={ticketId} />;
  }

  return (
    <Screen
      title="Edit ticket"
      subtitle={formatTicketLabel(ticket)}
      leading="close"
      footer={<Button title="Save" onPress={saveTicket} />}
    >
      <FormField control={form.control} name="subject" label="Subject" />
      <SiteFields control={form.control} hint="For this ticket only." />
      <SectionTitle>Customer</SectionTitle>
      <CustomerFields form={form} />
    </Screen>
  );
};

export default EditTicketScreen;
