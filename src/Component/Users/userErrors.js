import { showErrorToast } from '../../Utils/toast';

const EMAIL_ERROR_CODES = ['email_in_use', 'email_is_mailbox'];

/** Shows a refused address beside its field of `form`, and any other failure in a toast. */
export const showUserFormError = (form, { code, message }) => {
  if (EMAIL_ERROR_CODES.includes(code)) {
    form.setError('email', { message }, { shouldFocus: true });
  } else {
    showErrorToast(message);
  }
};

/** The server stores no password, so the response to a repeated request has none. */
export const showMissingPasswordError = () =>
  showErrorToast(
    'The temporary password didn’t arrive',
    'Reset the user’s password to get a new one.',
  );
