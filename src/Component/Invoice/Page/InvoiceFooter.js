import { PAYMENT_METHOD_LABELS } from '@kelpie/rules/billing/payment';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getPdfFile } from '../../../API/BillingAPI';
import ButtonRow from '../../../Control/ButtonRow';
import OptionSheet from '../../../Control/OptionSheet';
import { copyInvoiceToDraft } from '../../../Controller/Billing/invoiceDraft';
import { shareServerFile } from '../../../Controller/Files/serverFiles';
import MarkResolvedButton from '../../Payment/Control/MarkResolvedButton';
import BankPaymentSheet from './BankPaymentSheet';

const InvoiceFooter = ({ ticket, invoice }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const [bankMethod, setBankMethod] = useState(null);

  const openPaymentTab = tab =>
    navigation.navigate('Payment', {
      ticketId: ticket.id,
      invoiceId: invoice.id,
      tab,
    });

  const startReplacement = async () => {
    await dispatch(copyInvoiceToDraft(invoice));
    openPaymentTab('invoice');
  };

  const primaryButtons = {
    sent: { title: 'Record payment', onPress: () => setIsChoosingMethod(true) },
    void: { title: 'Invoice again', onPress: startReplacement },
  };

  const methodOptions = [
    ['bank_transfer', 'bank-outline', setBankMethod],
    ['eftpos', 'contactless-payment', setBankMethod],
    ['cash', 'cash-multiple', openPaymentTab],
    ['card', 'qrcode', openPaymentTab],
  ].map(([method, icon, chooseMethod]) => ({
    label: PAYMENT_METHOD_LABELS[method],
    icon,
    onPress: () => chooseMethod(method),
  }));

  return (
    <>
      <MarkResolvedButton ticket={ticket} />
      <ButtonRow
        secondary={{
          title: 'Share PDF',
          icon: 'share-variant-outline',
          onPress: () =>
            dispatch(shareServerFile(getPdfFile('invoices', invoice))),
        }}
        primary={primaryButtons[invoice.status]}
      />
      <OptionSheet
        title="How did the customer pay?"
        options={methodOptions}
        isVisible={isChoosingMethod}
        onClose={() => setIsChoosingMethod(false)}
      />
      <BankPaymentSheet
        ticket={ticket}
        invoice={invoice}
        method={bankMethod}
        onClose={() => setBankMethod(null)}
      />
    </>
  );
};

export default InvoiceFooter;
