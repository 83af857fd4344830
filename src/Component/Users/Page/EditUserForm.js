import { userDetailsSchema } from '@kelpie/rules/userSchemas';
import { editUser } from '../../../API/UserAPI';
import Button from '../../../Control/Button';
import Screen from '../../../Control/Screen';
import { useEditForm } from '../../../Hooks/useEditForm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showUserFormError } from '../userErrors';
import UserFields from './UserFields';

const EditUserForm = ({ user }) => {
  const writeUser = useServerWrite(editUser, {
    onError: error => showUserFormError(form, error),
  });
  const form = useEditForm({
    schema: userDetailsSchema,
    defaultValues: user,
    writeChanges: changes => writeUser({ userId: user.id, ...changes }),
    successMessage: 'User saved',
  });

  return (
    <Screen
      title="Edit user"
      subtitle={user.name}
      footer={<Button title="Save" onPress={form.submitChanges} />}
    >
      <UserFields form={form} />
    </Screen>
  );
};

export default EditUserForm;
