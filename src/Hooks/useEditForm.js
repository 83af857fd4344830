import { useNavigation } from '@react-navigation/native';
import { showSuccessToast } from '../Utils/toast';
import { useDiscardGuard } from './useDiscardGuard';
import { useSchemaForm } from './useSchemaForm';

/**
 * A screen's form over an existing record. Its `submitChanges` passes only the
 * edited fields to `writeChanges`, so a colleague's edit of another is kept,
 * and closes the screen if that resolves to a response.
 */
export const useEditForm = ({
  schema,
  defaultValues,
  writeChanges,
  successMessage,
}) => {
  const navigation = useNavigation();
  const form = useSchemaForm(schema, defaultValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { dirtyFields } = form.formState;

  const submitChanges = form.handleSubmit(async values => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name]),
    );
    if (await writeChanges(changes)) {
      showSuccessToast(successMessage);
      allowLeaving();
      navigation.goBack();
    }
  });

  return { ...form, submitChanges };
};
