import { quoteAnswerSchema } from '@kelpie/rules/billing/quote';
import { answerQuote } from '../../../API/QuoteAPI';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import Tabs from '../../../Control/Tabs';
import { useServerWrite } from '../../../Hooks/useServerWrite';

const ANSWER_OPTIONS = [
  { value: 'accepted', label: 'Accepted' },
  { value: 'declined', label: 'Declined' },
];

/** Records an answer that the customer gave in person, by phone or in a reply. */
const AnswerSheet = ({ quote, ...sheetProps }) => {
  const writeAnswer = useServerWrite(answerQuote);

  return (
    <FormSheet
      title="What did the customer say?"
      subtitle={quote.number}
      schema={quoteAnswerSchema}
      defaultValues={{
        status: quote.status === 'accepted' ? 'declined' : 'accepted',
        comment: '',
      }}
      submitButton={{ title: 'Save answer' }}
      onSubmit={values =>
        writeAnswer({ ticketId: quote.ticketId, quoteId: quote.id, ...values })
      }
      {...sheetProps}
    >
      {({ control }) => (
        <>
          <FormField
            as={Tabs}
            control={control}
            name="status"
            options={ANSWER_OPTIONS}
          />
          <FormField
            control={control}
            name="comment"
            label="Their comment (optional)"
          />
        </>
      )}
    </FormSheet>
  );
};

export default AnswerSheet;
