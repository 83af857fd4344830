import { addressSchema } from '@kelpie/rules/mail/messageSchemas';
import { blockSender } from '../../../API/MailboxAPI';
import EmailField from '../../../Control/EmailField';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import { useServerWrite } from '../../../Hooks/useServerWrite';

const BlockSenderSheet = sheetProps => {
  const writeBlock = useServerWrite(blockSender);

  return (
    <FormSheet
      title="Block a sender"
      subtitle="Their email is set aside, and opens no ticket."
      schema={addressSchema}
      defaultValues={{ email: '' }}
      submitButton={{ title: 'Block' }}
      onSubmit={writeBlock}
      {...sheetProps}
    >
      {({ control }) => (
        <FormField
          control={control}
          name="email"
          label="Email address"
          as={EmailField}
        />
      )}
    </FormSheet>
  );
};

export default BlockSenderSheet;
