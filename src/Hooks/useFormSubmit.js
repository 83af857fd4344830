import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Returns the submit handler of a screen that is one form, and guards its
 * unsaved input. If `saveValues(values)` resolves to a truthy value, the screen
 * goes back, or calls `onSaved` when that is given.
 */
export const useFormSubmit = (form, saveValues, onSaved) => {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const leaveScreen = onSaved ?? navigation.goBack;

  return form.handleSubmit(async values => {
    // A screen that is sliding away after a save can still be tapped.
    const isSaved = navigation.isFocused() && (await saveValues(values));
    // The user may have left during a slow save.
    if (isSaved && navigation.isFocused()) {
      allowLeaving();
      leaveScreen();
    }
  });
};
