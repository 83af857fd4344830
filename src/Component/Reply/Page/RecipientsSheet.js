import { addressSchema } from '@kelpie/rules/mail/messageSchemas';
import { StyleSheet, View } from 'react-native';
import Button from '../../../Control/Button';
import EmailField from '../../../Control/EmailField';
import FormField from '../../../Control/FormField';
import IconButton from '../../../Control/IconButton';
import ListRow from '../../../Control/ListRow';
import Sheet from '../../../Control/Sheet';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import { spacing } from '../../../Themes';

const LIST_LABELS = { to: 'To', cc: 'CC' };

const removeAddress = ({ to, cc }, email) => ({
  to: to.filter(address => address !== email),
  cc: cc.filter(address => address !== email),
});

const RecipientsSheet = ({ recipients, onChange, ...sheetProps }) => {
  const { control, handleSubmit, reset, formState } = useSchemaForm(
    addressSchema,
    { email: '' },
  );

  const addAddress = (listName, email) => {
    const others = removeAddress(recipients, email);
    onChange({ ...others, [listName]: [...others[listName], email] });
    sheetProps.onClose();
  };

  const renderAddresses = ([listName, label]) =>
    recipients[listName].map(email => (
      <ListRow
        key={email}
        title={email}
        subtitle={label}
        trailing={
          <IconButton
            icon="close"
            label={`Remove ${email}`}
            color="muted"
            onPress={() => onChange(removeAddress(recipients, email))}
          />
        }
      />
    ));

  const renderAddButton = ([listName, label]) => (
    <Button
      key={listName}
      title={`Add as ${label}`}
      variant="secondary"
      onPress={handleSubmit(({ email }) => addAddress(listName, email))}
      style={styles.button}
    />
  );

  return (
    <Sheet
      title="Recipients"
      isDirty={formState.isDirty}
      footer={
        <View style={styles.buttons}>
          {Object.entries(LIST_LABELS).map(renderAddButton)}
        </View>
      }
      onClosed={() => reset()}
      {...sheetProps}
    >
      <View>{Object.entries(LIST_LABELS).flatMap(renderAddresses)}</View>
      <FormField
        control={control}
        name="email"
        label="Add an email address"
        as={EmailField}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

export default RecipientsSheet;
