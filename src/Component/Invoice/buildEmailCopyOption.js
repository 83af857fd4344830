import { getBuyerEmail } from '@kelpie/rules/billing/invoice';
import { showSuccessToast } from '../../Utils/toast';

/** The OptionSheet option that emails `record`, an invoice or a quote, by calling `requestEmail`. */
export function buildEmailCopyOption(ticket, record, requestEmail) {
  const address = getBuyerEmail(ticket, record);
  return {
    label: 'Email a copy',
    subtitle: address || 'This customer has no email address',
    icon: 'email-outline',
    isDisabled: !address,
    async onPress() {
      if (await requestEmail()) {
        showSuccessToast(`Emailing ${record.number}`, address);
      }
    },
  };
}
