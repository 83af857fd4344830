import AppText from '../../Control/AppText';
import Button from '../../Control/Button';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { usePasswordForm } from '../../Hooks/usePasswordForm';
import PasswordFields from '../SignIn/Page/PasswordFields';

const ChangePasswordScreen = () => {
  const closeScreen = useCloseScreen();
  const form = usePasswordForm({
    onChanged() {
      allowLeaving();
      closeScreen();
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title="Change password"
      leading="close"
      banner={<SyncBanner />}
      footer={
        <Button
          title="Save password"
          isLoading={form.isSubmitting}
          onPress={form.submitPassword}
        />
      }
    >
      <PasswordFields form={form} currentLabel="Current password" />
      <AppText color="muted">
        You stay signed in here. Your other devices are signed out.
      </AppText>
    </Screen>
  );
};

export default ChangePasswordScreen;
