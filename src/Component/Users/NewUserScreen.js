import { userDetailsSchema } from '@kelpie/rules/users/userSchemas';
import { useState } from 'react';
import { createUser } from '../../API/UserAPI';
import Button from '../../Control/Button';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { useServerWrite } from '../../Hooks/useServerWrite';
import TemporaryPasswordPage from './Page/TemporaryPasswordPage';
import UserFields from './Page/UserFields';
import { showMissingPasswordError, showUserFormError } from './userErrors';

const EMPTY_USER = { name: '', email: '', role: 'tech', isContractor: false };

const NewUserScreen = () => {
  const form = useSchemaForm(userDetailsSchema, EMPTY_USER);
  const closeScreen = useCloseScreen();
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
      closeScreen();
    }
  });

  if (createdUser) {
    return (
      <TemporaryPasswordPage
        user={createdUser}
        temporaryPassword={createdUser.temporaryPassword}
        onDone={closeScreen}
      />
    );
  }
  return (
    <Screen
      title="New user"
      leading="close"
      banner={<SyncBanner />}
      footer={<Button title="Create user" onPress={saveUser} />}
    >
      <UserFields form={form} />
    </Screen>
  );
};

export default NewUserScreen;
