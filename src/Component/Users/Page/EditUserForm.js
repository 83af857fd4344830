import { userDetailsSchema } from '@kelpie/rules/users/userSchemas';
import { editUser } from '../../../API/UserAPI';
import Button from '../../../Control/Button';
import Screen from '../../../Control/Screen';
import SyncBanner from '../../../Control/SyncBanner';
import { useFormSubmit } from '../../../Hooks/useFormSubmit';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { getChangedFields } from '@kelpie/rules/getChangedFields';
import { showUserFormError } from '../userErrors';
import UserFields from './UserFields';

const EditUserForm = ({ user }) => {
  const writeUser = useServerWrite(editUser, {
    onError: error => showUserFormError(form, error),
  });
  const form = useSchemaForm(userDetailsSchema, user);

  const saveUser = useFormSubmit(form, values =>
    writeUser({
      userId: user.id,
      ...getChangedFields(form.formState.defaultValues, values),
    }),
  );

  return (
    <Screen
      title="Edit user"
      subtitle={user.name}
      leading="close"
      banner={<SyncBanner />}
      footer={<Button title="Save" onPress={saveUser} />}
    >
      <UserFields form={form} />
    </Screen>
  );
};

export default EditUserForm;
