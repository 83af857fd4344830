import { canVoidInvoice, isLiveInvoice } from '@kelpie/rules/billing/invoice';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { emailInvoice, getPdfFile, voidInvoice } from '../../../API/BillingAPI';
import OptionSheet from '../../../Control/OptionSheet';
import { openServerFile } from '../../../Controller/Files/serverFiles';
import { useAction } from '../../../Hooks/useAction';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectIsAdmin } from '../../../Redux/selectors';
import { buildEmailCopyOption } from '../buildEmailCopyOption';
import ReasonSheet from '../Control/ReasonSheet';
import AdjustmentSheet from './AdjustmentSheet';

/** An invoice's overflow menu, and the sheets that it opens. */
const InvoiceMenu = ({ ticket, invoice, ...sheetProps }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const isAdmin = useSelector(selectIsAdmin);
  const writeEmail = useServerWrite(emailInvoice);
  const writeVoid = useServerWrite(voidInvoice);
  const [openSheet, setOpenSheet] = useState(null);
  const params = { ticketId: ticket.id, invoiceId: invoice.id };

  const closeSheet = () => setOpenSheet(null);

  const options = [
    {
      label: 'View PDF',
      icon: 'file-eye-outline',
      onPress: () => runAction(openServerFile(getPdfFile('invoices', invoice))),
    },
    isLiveInvoice(invoice) &&
      buildEmailCopyOption(ticket, invoice, () => writeEmail(params)),
    {
      label: 'Open ticket',
      icon: 'clipboard-text-outline',
      onPress: () =>
        navigation.navigate(
          'TicketDetail',
          { ticketId: ticket.id },
          { pop: true },
        ),
    },
    isLiveInvoice(invoice) && {
      label: 'Adjust the price',
      subtitle: isAdmin
        ? 'Issues an adjustment note'
        : 'Only an admin can do this',
      icon: 'file-document-edit-outline',
      isDisabled: !isAdmin,
      onPress: () => setOpenSheet('adjustment'),
    },
    canVoidInvoice(ticket, invoice) && {
      label: 'Void',
      icon: 'cancel',
      isDestructive: true,
      onPress: () => setOpenSheet('void'),
    },
  ].filter(Boolean);

  return (
    <>
      <OptionSheet title={invoice.number} options={options} {...sheetProps} />
      <AdjustmentSheet
        ticket={ticket}
        invoice={invoice}
        isVisible={openSheet === 'adjustment'}
        onClose={closeSheet}
      />
      <ReasonSheet
        title={`Void ${invoice.number}?`}
        message="Its number stays used, and its time and parts can go on a new invoice. Anything already paid goes towards the next one."
        confirmLabel="Void invoice"
        onSubmit={values => writeVoid({ ...params, ...values })}
        isVisible={openSheet === 'void'}
        onClose={closeSheet}
      />
    </>
  );
};

export default InvoiceMenu;
