import { useRichTextEditor } from './useRichTextEditor';

/**
 * The `editor` for the RichTextField `name` of `form`, and a `handleSave` that
 * reads the editor before `submitForm`, because it reports changes after a delay.
 */
export const useRichTextSubmit = (form, name, submitForm) => {
  const editor = useRichTextEditor();

  const handleSave = async () => {
    form.setValue(name, await editor.getHtml(), { shouldDirty: true });
    await submitForm();
  };

  return { editor, handleSave };
};
