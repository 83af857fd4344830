import { savedReplySchema } from '@kelpie/rules/mail/savedReplies';
import {
  createSavedReply,
  deleteSavedReply,
  updateSavedReply,
} from '../../API/SavedReplyAPI';
import Button from '../../Control/Button';
import FormField from '../../Control/FormField';
import RichTextField from '../../Control/RichTextField';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useConfirm } from '../../Hooks/useConfirm';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { useRichTextSubmit } from '../../Hooks/useRichTextSubmit';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { useServerWrite } from '../../Hooks/useServerWrite';

/** Edits `route.params.savedReply`, or adds one when that is undefined. */
const SavedReplyScreen = ({ route }) => {
  const {
    id: savedReplyId,
    title = '',
    bodyHtml = '',
  } = route.params.savedReply ?? {};
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const createReply = useServerWrite(createSavedReply, {
    createsRecord: true,
  });
  const updateReply = useServerWrite(updateSavedReply);
  const deleteReply = useServerWrite(deleteSavedReply);
  const form = useSchemaForm(savedReplySchema, { title, bodyHtml });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const closeAfterWrite = async write => {
    if (await write) {
      allowLeaving();
      closeScreen();
    }
  };

  const saveReply = form.handleSubmit(values =>
    closeAfterWrite(
      savedReplyId
        ? updateReply({ ...values, savedReplyId })
        : createReply(values),
    ),
  );
  const { editor, handleSave } = useRichTextSubmit(form, 'bodyHtml', saveReply);

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: `Delete “${title}”?`,
      message: 'It’s removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await closeAfterWrite(deleteReply({ savedReplyId }));
    }
  };

  return (
    <Screen
      title={savedReplyId ? 'Saved reply' : 'New saved reply'}
      leading="close"
      actions={[
        savedReplyId && {
          icon: 'trash-can-outline',
          label: 'Delete saved reply',
          onPress: handleDelete,
        },
      ]}
      banner={<SyncBanner />}
      footer={<Button title="Save" onPress={handleSave} />}
    >
      <FormField
        control={form.control}
        name="title"
        label="Title"
        hint="Only your team sees this."
      />
      <FormField
        control={form.control}
        name="bodyHtml"
        as={RichTextField}
        editor={editor}
        label="Text"
        hint="Type {name} for the customer’s name, and {appointment} for the booked day and time."
      />
    </Screen>
  );
};

export default SavedReplyScreen;
