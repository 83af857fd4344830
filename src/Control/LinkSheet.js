import { linkSchema } from '@kelpie/rules/richText';
import { useRef } from 'react';
import { useSchemaForm } from '../Hooks/useSchemaForm';
import Button from './Button';
import FormField from './FormField';
import Sheet from './Sheet';

/** Asks for a link. `onAdd({ text, url })` runs once the sheet is gone, so the editor can take the focus. */
const LinkSheet = ({ isVisible, onClose, onAdd }) => {
  const { control, handleSubmit, reset, formState } = useSchemaForm(
    linkSchema,
    { url: '', text: '' },
  );
  const submittedLinkRef = useRef(null);

  const submitLink = handleSubmit(link => {
    submittedLinkRef.current = link;
    onClose();
  });

  const handleClosed = () => {
    if (submittedLinkRef.current) {
      onAdd(submittedLinkRef.current);
    }
    submittedLinkRef.current = null;
    reset();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title="Add a link"
      isDirty={formState.isDirty}
      footer={<Button title="Add link" onPress={submitLink} />}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <FormField
        control={control}
        name="url"
        label="Web address, email or phone"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="text"
        label="Text to show"
        hint="Leave it empty to use the selected text or the address."
        onSubmitEditing={submitLink}
      />
    </Sheet>
  );
};

export default LinkSheet;
