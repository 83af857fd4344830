import { formatCents, formatDecimal } from '@kelpie/rules/billing/money';
import { handInFormSchema } from '@kelpie/rules/reports/cashSchemas';
import { useState } from 'react';
import { recordHandIn } from '../../../API/ReportAPI';
import AmountField from '../../../Control/AmountField';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { showErrorToast, showSuccessToast } from '../../../Utils/toast';

/**
 * Records cash handed in by `holder`, which is `{ id, name, balanceCents,
 * lastEntryId }`. `isHidden` hides the button, and still lets its sheet close.
 */
const HandInButton = ({ holder, variant, isHidden }) => {
  const [isOpen, setIsOpen] = useState(false);
  // Fixed while the sheet is open, so that the server detects another admin's hand-in.
  const [shownHolder, setShownHolder] = useState(holder);
  const writeHandIn = useServerWrite(recordHandIn, {
    onError(error) {
      showErrorToast(error.message);
      if (error.code === 'already_handed_in') {
        setIsOpen(false);
      }
    },
  });

  const heldCents = Math.max(shownHolder.balanceCents, 0);

  const openSheet = () => {
    setShownHolder(holder);
    setIsOpen(true);
  };

  const saveHandIn = async ({ amountCents }) => {
    const { id: userId, name, lastEntryId } = shownHolder;
    const entry = await writeHandIn({ userId, amountCents, lastEntryId });
    if (entry) {
      showSuccessToast(`${formatCents(amountCents)} handed in`, name);
    }
    return entry;
  };

  return (
    <>
      {!isHidden && (
        <Button
          title="Handed in"
          aria-label={`Handed in by ${holder.name}`}
          variant={variant}
          onPress={openSheet}
        />
      )}
      <FormSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Cash handed in"
        subtitle={`${shownHolder.name} holds ${formatCents(heldCents)}`}
        schema={handInFormSchema}
        defaultValues={{
          amountCents: heldCents > 0 ? formatDecimal(heldCents) : '',
        }}
        submitButton={{ title: 'Record hand-in' }}
        onSubmit={saveHandIn}
      >
        {({ control }) => (
          <FormField
            as={AmountField}
            control={control}
            name="amountCents"
            label="Amount counted"
            hint="Any difference stays on their balance."
          />
        )}
      </FormSheet>
    </>
  );
};

export default HandInButton;
