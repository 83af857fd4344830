import { userDetailsSchema } from '@kelpie/rules/userSchemas';
import { useState } from 'react';
import { createUser } from '../../API/UserAPI';
import Button from '../../Control/Button';
import Screen from '../../Control/Screen';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { useServerWrite } from '../../Hooks/useServerWrite';
import TemporaryPasswordPage from './Page/TemporaryPasswordPage';
import UserFields from './Page/UserFields';
import { showMissingPasswordError, showUserFormError } from './userErrors';

const EMPTY_USER = { name: '', email: '', role: 'tech', isContractor: false };

const NewUserScreen = ({ navigation }) => {
  const form = useSchemaForm(userDetailsSchema, EMPTY_USER);
  const [createdUser, setCreatedUser] = useState(null);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const writeUser = useServerWrite(createUser, {
    createsRecord: true,
    onError: error => showUserFormError(form, error),
  });

  const saveUser = form.handleSubmit(async details => {
    const user = await writeUser(details);
    if (!user) {
      return;
    }
    allowLeaving();
    if (user.temporaryPassword) {
      setCreatedUser(user);
    } else {
      showMissingPasswordError();
      navigation.goBack();
    }
  });

  if (createdUser) {
    return (
      <TemporaryPasswordPage
        user={createdUser}
        temporaryPassword={createdUser.temporaryPassword}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      title="New user"
      leading="close"
      footer={<Button title="Create user" onPress={saveUser} />}
    >
      <UserFields form={form} />
    </Screen>
  );
};

export default NewUserScreen;
