import { userEditSchema } from '@kelpie/rules/users/userSchemas';
import { editUser } from '../../../API/UserAPI';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import RichTextField from '../../../Control/RichTextField';
import Screen from '../../../Control/Screen';
import SyncBanner from '../../../Control/SyncBanner';
import { useFormSubmit } from '../../../Hooks/useFormSubmit';
import { useRichTextSubmit } from '../../../Hooks/useRichTextSubmit';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showSuccessToast } from '../../../Utils/toast';

const SignatureForm = ({ user }) => {
  const writeUser = useServerWrite(editUser);
  const form = useSchemaForm(userEditSchema, {
    signatureHtml: user.signatureHtml,
  });

  const saveSignature = useFormSubmit(form, async ({ signatureHtml }) => {
    const response = await writeUser({ userId: user.id, signatureHtml });
    if (response) {
      showSuccessToast('Signature saved');
    }
    return response;
  });
  const { editor, handleSave } = useRichTextSubmit(
    form,
    'signatureHtml',
    saveSignature,
  );

  return (
    <Screen
      title="Email signature"
      subtitle={user.name}
      leading="close"
      banner={<SyncBanner />}
      footer={<Button title="Save" onPress={handleSave} />}
    >
      <FormField
        control={form.control}
        name="signatureHtml"
        as={RichTextField}
        editor={editor}
        label="Signature"
        hint="Added once, below every reply to a customer."
      />
    </Screen>
  );
};

export default SignatureForm;
