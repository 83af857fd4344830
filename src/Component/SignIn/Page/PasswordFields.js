import { MIN_PASSWORD_LENGTH } from '@kelpie/rules/users/authSchemas';
import FormField from '../../../Control/FormField';

/** The fields of a usePasswordForm `form`. Without `currentLabel`, only the new password is asked for. */
const PasswordFields = ({ form, currentLabel }) => (
  <>
    {currentLabel && (
      <FormField
        control={form.control}
        name="currentPassword"
        label={currentLabel}
        isSecure
        autoComplete="current-password"
        enterKeyHint="next"

        onSubmitEditing={() => form.setFocus('newPassword')}
      />
    )}
    <FormField
      control={form.control}
      name="newPassword"
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
      isSecure
      autoComplete="new-password"
      enterKeyHint="done"
      onSubmitEditing={() => form.submitPassword()}
    />
  </>
);

export default PasswordFields;
