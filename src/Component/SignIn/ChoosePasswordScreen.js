import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../Control/Button';
import { getTemporaryPassword } from '../../Controller/Session/changePassword';
import { signOut } from '../../Controller/Session/signIn';
import { usePasswordForm } from '../../Hooks/usePasswordForm';
import PasswordFields from './Page/PasswordFields';
import SignInFrame from './Page/SignInFrame';

/** The forced change of a temporary password. */
const ChoosePasswordScreen = () => {
  const dispatch = useDispatch();
  const [currentPassword] = useState(() => dispatch(getTemporaryPassword()));
  const form = usePasswordForm({ currentPassword });

  return (
    <SignInFrame
      title="Choose your password"
      message="It replaces the temporary one from your admin."
      onBack={() => dispatch(signOut())}
      footer={
        <Button
          title="Save password"
          isLoading={form.isSubmitting}
          onPress={form.submitPassword}
        />
      }
    >
      <PasswordFields
        form={form}
        currentLabel={currentPassword ? undefined : 'Temporary password'}
      />
    </SignInFrame>
  );
};

export default ChoosePasswordScreen;
