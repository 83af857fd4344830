import { resetPassword } from '../../../API/UserAPI';
import Button from '../../../Control/Button';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showMissingPasswordError } from '../userErrors';

/** Asks, resets the password of `user`, and calls `onReset(temporaryPassword)`. */
const ResetPasswordButton = ({ user, onReset }) => {
  const confirm = useConfirm();
  const writeReset = useServerWrite(resetPassword);

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: `Reset ${user.name}’s password?`,
      message:
        'They are signed out everywhere, and you get a temporary password to give them.',
      confirmLabel: 'Reset',
    });
    const result = isConfirmed && (await writeReset({ userId: user.id }));
    if (!result) {
      return;
    }
    if (result.temporaryPassword) {
      onReset(result.temporaryPassword);
    } else {
      showMissingPasswordError();
    }
  };

  return (
    <Button
      variant="secondary"
      icon="lock-reset"
      title="Reset password"
      onPress={handlePress}
    />
  );
};

export default ResetPasswordButton;
