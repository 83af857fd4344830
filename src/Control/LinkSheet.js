import { linkSchema } from '@kelpie/rules/mail/richText';
import { useRef } from 'react';
import FormField from './FormField';
import FormSheet from './FormSheet';

/** Asks for a link. `onAdd({ text, url })` runs once the sheet is gone, so the editor can take the focus. */
const LinkSheet = ({ onAdd, ...sheetProps }) => {
  const submittedLinkRef = useRef(null);

  const handleSubmit = link => {
    submittedLinkRef.current = link;
    return true;
  };

  const handleClosed = () => {
    if (submittedLinkRef.current) {
      onAdd(submittedLinkRef.current);
    }
    submittedLinkRef.current = null;
  };

  return (
    <FormSheet
      title="Add a link"
      schema={linkSchema}
      defaultValues={{ url: '', text: '' }}
      submitButton={{ title: 'Add link' }}
      onSubmit={handleSubmit}
      onClosed={handleClosed}
      {...sheetProps}
    >
      {({ control }) => (
        <>
          <FormField
            control={control}
            name="url"
            label="Web address, email or phone"
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="text"
            label="Text to show"
            hint="Leave it empty to use the selected text."
          />
        </>
      )}
    </FormSheet>
  );
};

export default LinkSheet;
