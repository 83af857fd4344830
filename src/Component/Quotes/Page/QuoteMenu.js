import { canChangeQuote } from '@kelpie/rules/billing/quote';
import { getPdfFile } from '../../../API/BillingAPI';
import { emailQuote, withdrawQuote } from '../../../API/QuoteAPI';
import OptionSheet from '../../../Control/OptionSheet';
import {
  openServerFile,
  shareServerFile,
} from '../../../Controller/Files/serverFiles';
import { useAction } from '../../../Hooks/useAction';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { buildEmailCopyOption } from '../../Invoice/buildEmailCopyOption';

const QuoteMenu = ({ ticket, quote, onAnswer, ...sheetProps }) => {
  const confirm = useConfirm();
  const runAction = useAction();
  const writeEmail = useServerWrite(emailQuote);
  const writeWithdrawal = useServerWrite(withdrawQuote);
  const params = { ticketId: ticket.id, quoteId: quote.id };
  const pdfFile = getPdfFile('quotes', quote);

  const confirmWithdrawal = async () => {
    const isConfirmed = await confirm({
      title: `Withdraw ${quote.number}?`,
      message:
        'It can no longer be accepted or invoiced. You can start a new quote from its lines.',
      confirmLabel: 'Withdraw quote',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeWithdrawal(params);
    }
  };

  const pdfOptions = [
    {
      label: 'View PDF',
      icon: 'file-eye-outline',
      onPress: () => runAction(openServerFile(pdfFile)),
    },
    {
      label: 'Share PDF',
      icon: 'share-variant-outline',
      onPress: () => runAction(shareServerFile(pdfFile)),
    },
  ];
  const changeOptions = [
    buildEmailCopyOption(ticket, quote, () => writeEmail(params)),
    {
      label: quote.answeredAt ? 'Change the answer' : 'Record the answer',
      icon: 'account-voice',
      onPress: onAnswer,
    },
    {
      label: 'Withdraw',
      subtitle: 'To cancel it, or to change its price',
      icon: 'cancel',
      isDestructive: true,
      onPress: confirmWithdrawal,
    },
  ];

  return (
    <OptionSheet
      title={quote.number}
      options={
        canChangeQuote(quote) ? [...pdfOptions, ...changeOptions] : pdfOptions
      }
      {...sheetProps}
    />
  );
};

export default QuoteMenu;
