import { userEditSchema } from '@kelpie/rules/userSchemas';
import { editUser } from '../../../API/UserAPI';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import RichTextField from '../../../Control/RichTextField';
import Screen from '../../../Control/Screen';
import { useEditForm } from '../../../Hooks/useEditForm';
import { useServerWrite } from '../../../Hooks/useServerWrite';

const SignatureForm = ({ user }) => {
  const writeUser = useServerWrite(editUser);
  const form = useEditForm({
    schema: userEditSchema,
    defaultValues: { signatureHtml: user.signatureHtml },
    writeChanges: changes => writeUser({ userId: user.id, ...changes }),
    successMessage: 'Signature saved',
  });

  return (
    <Screen
      title="Email signature"
      subtitle={user.name}
      footer={<Button title="Save" onPress={form.submitChanges} />}
    >
      <FormField
        control={form.control}
        name="signatureHtml"
        as={RichTextField}
        label="Signature"
        hint="Added once, below every reply to a customer."
      />
    </Screen>
  );
};

export default SignatureForm;
