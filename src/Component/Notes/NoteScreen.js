import {
  MAX_NOTE_LENGTH,
  noteSchema,
} from '@kelpie/rules/tickets/ticketSchemas';
import { StyleSheet } from 'react-native';
import Banner from '../../Control/Banner';
import Button from '../../Control/Button';
import FormField from '../../Control/FormField';
import Screen from '../../Control/Screen';
import { queueOperation } from '../../Controller/Outbox/queueOperation';
import { generateId } from '../../Core/generateId';
import { useAction } from '../../Hooks/useAction';
import { useFormSubmit } from '../../Hooks/useFormSubmit';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { useTicket } from '../../Hooks/useTicket';
import { formatCount } from '@kelpie/rules/formatCount';
import { formatTicketLabel } from '../../Utils/formatTicketNumber';
import { showSuccessToast } from '../../Utils/toast';

const LENGTH_HINT_THRESHOLD = 500;

function getLengthHint(body) {
  const remainingCount = MAX_NOTE_LENGTH - body.trim().length;
  if (remainingCount > LENGTH_HINT_THRESHOLD) {
    return undefined;
  }
  const count = formatCount(Math.abs(remainingCount), 'character');
  return remainingCount < 0 ? `${count} too many` : `${count} left`;
}

const NoteScreen = ({ route }) => {
  const { ticketId } = route.params;
  const ticket = useTicket(ticketId);
  const runAction = useAction();
  const form = useSchemaForm(noteSchema, { body: '' });

  const saveNote = useFormSubmit(form, async ({ body }) => {
    const isSaved = await runAction(
      queueOperation({
        type: 'addNote',
        ticketId,
        body: { id: generateId(), body },
      }),
    );
    // A ticket that has left the phone has no timeline to show the note in.
    if (isSaved && !ticket) {
      showSuccessToast('Note saved');
    }
    return isSaved;
  });

  return (
    <Screen
      title="Add note"
      subtitle={formatTicketLabel(ticket)}
      leading="close"
      banner={
        <Banner
          tone="warning"
          icon="lock-outline"
          title="Internal – customer cannot see"
        />
      }
      footer={<Button title="Save note" onPress={saveNote} />}
    >
      <FormField
        control={form.control}
        name="body"
        label="Note"
        placeholder="What should your colleagues know?"
        hint={getLengthHint(form.watch('body'))}
        multiline
        autoFocus
        inputStyle={styles.input}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ input: { minHeight: 160 } });

export default NoteScreen;
