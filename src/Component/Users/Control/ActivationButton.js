import { editUser } from '../../../API/UserAPI';
import Button from '../../../Control/Button';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showSuccessToast } from '../../../Utils/toast';

/** Disables an active user, after asking, or enables a disabled one. */
const ActivationButton = ({ user, onDisabled }) => {
  const confirm = useConfirm();
  const writeUser = useServerWrite(editUser);

  const enableUser = async () => {
    if (await writeUser({ userId: user.id, active: true })) {
      showSuccessToast(`${user.name} can sign in again`);
    }
  };

  const disableUser = async () => {
    const isConfirmed = await confirm({
      title: `Disable ${user.name}?`,
      message:
        'They are signed out at once and can’t sign in. Their notes, hours and payments stay, and you can enable them again.',
      confirmLabel: 'Disable',
      isDestructive: true,
    });
    if (isConfirmed && (await writeUser({ userId: user.id, active: false }))) {
      showSuccessToast(`${user.name} is disabled`);
      onDisabled();
    }
  };

  return user.active ? (
    <Button
      variant="dangerText"
      icon="account-off-outline"
      title="Disable user"
      onPress={disableUser}
    />
  ) : (
    <Button
      icon="account-check-outline"
      title="Enable user"
      onPress={enableUser}
    />
  );
};

export default ActivationButton;
