import { formatDecimal } from '@kelpie/rules/billing/money';
import { priceItemFormSchema } from '@kelpie/rules/billing/priceList';
import {
  createPriceItem,
  deletePriceItem,
  updatePriceItem,
} from '../../../API/PriceListAPI';
import AmountField from '../../../Control/AmountField';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';

const NEW_ITEM_VALUES = { description: '', code: '', unitCents: '' };

const toFormValues = ({ description, code, unitCents }) => ({
  description,
  code,
  unitCents: formatDecimal(unitCents),
});

/** Edits `item`, or adds one without it. */
const PriceItemSheet = ({ item, isVisible, onClose }) => {
  const confirm = useConfirm();
  const writeCreate = useServerWrite(createPriceItem);
  const writeUpdate = useServerWrite(updatePriceItem);
  const writeDelete = useServerWrite(deletePriceItem);

  const saveItem = values =>
    item ? writeUpdate({ itemId: item.id, ...values }) : writeCreate(values);

  const deleteItem = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this item?',
      message: 'Tickets, quotes and invoices that already have it keep it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await writeDelete({ itemId: item.id }))) {
      onClose();
    }
  };

  return (
    <FormSheet
      title={item ? 'Edit item' : 'New item'}
      schema={priceItemFormSchema}
      defaultValues={item ? toFormValues(item) : NEW_ITEM_VALUES}
      submitButton={{ title: 'Save item' }}
      onSubmit={saveItem}
      isVisible={isVisible}
      onClose={onClose}
    >
      {({ control, setFocus }) => (
        <>
          <FormField
            control={control}
            name="description"
            label="Description"
            autoFocus={!item}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('unitCents')}
          />
          <FormField
            as={AmountField}
            control={control}
            name="unitCents"
            label="Unit price before GST"
          />
          <FormField
            control={control}
            name="code"
            label="Code (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {item && (
            <Button
              title="Delete item"
              icon="trash-can-outline"
              variant="dangerText"
              onPress={deleteItem}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

export default PriceItemSheet;
