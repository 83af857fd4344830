import { passwordChangeSchema } from '@kelpie/rules/users/authSchemas';
import { useDispatch } from 'react-redux';
import { changePassword } from '../Controller/Session/changePassword';
import { showSuccessToast } from '../Utils/toast';
import { useSchemaForm } from './useSchemaForm';
import { useSingleFlight } from './useSingleFlight';

/** A form that changes the user's password, and shows a refusal beside its field. */
export const usePasswordForm = ({ currentPassword, onChanged }) => {
  const dispatch = useDispatch();
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: currentPassword ?? '',
    newPassword: '',
  });

  const [submitPassword, isSubmitting] = useSingleFlight(
    form.handleSubmit(async passwords => {
      try {
        await dispatch(changePassword(passwords));
        showSuccessToast('Password changed');
        onChanged?.();
      } catch ({ code, message }) {
        const fieldName =
          code === 'current_password_incorrect'
            ? 'currentPassword'
            : 'newPassword';
        form.setError(fieldName, { message });
      }
    }),
  );

  return { ...form, submitPassword, isSubmitting };
};
