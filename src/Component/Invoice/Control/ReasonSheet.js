import { reasonSchema } from '@kelpie/rules/billing/billingSchemas';
import AppText from '../../../Control/AppText';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';

/** Confirms a correction that can't be undone, and asks for its `reason`. Other props go to FormSheet. */
const ReasonSheet = ({ message, confirmLabel, ...sheetProps }) => (
  <FormSheet
    schema={reasonSchema}
    defaultValues={{ reason: '' }}
    submitButton={{ title: confirmLabel, variant: 'danger' }}
    {...sheetProps}
  >
    {({ control }) => (
      <>
        <AppText>{message}</AppText>
        <FormField control={control} name="reason" label="Reason" autoFocus />
      </>
    )}
  </FormSheet>
);

export default ReasonSheet;
