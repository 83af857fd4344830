import { addressSchema } from '@kelpie/rules/messageSchemas';
import { blockSenderEndpoint } from '../../../API/MailboxAPI';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import Sheet from '../../../Control/Sheet';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import { useServerWrite } from '../../../Hooks/useServerWrite';

const BlockSenderSheet = ({ isVisible, onClose }) => {
  const blockSender = useServerWrite(blockSenderEndpoint);
  const { control, handleSubmit, reset, formState } = useSchemaForm(
    addressSchema,
    { email: '' },
  );

  const handleBlock = handleSubmit(async sender => {
    if (await blockSender(sender)) {
      onClose();
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Block a sender"
      subtitle="Their email is set aside, and opens no ticket."
      isDirty={formState.isDirty}
      footer={<Button title="Block" onPress={handleBlock} />}
      onClose={onClose}
      onClosed={() => reset()}
    >
      <FormField
        control={control}
        name="email"
        label="Email address"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
};

export default BlockSenderSheet;
