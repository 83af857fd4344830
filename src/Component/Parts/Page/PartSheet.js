import { formatDecimal } from '@kelpie/rules/billing/money';
import { partFormSchema } from '@kelpie/rules/billing/parts';
import FormSheet from '../../../Control/FormSheet';
import LineFields from '../../Invoice/Control/LineFields';

/** Open while `item` is set. It is a price list item, or `{ description }` for free text. */
const PartSheet = ({ item, ...sheetProps }) => {
  const isFreeText = item?.unitCents === undefined;

  return (
    <FormSheet
      title="Add a part"
      schema={partFormSchema}
      defaultValues={{
        description: item?.description ?? '',
        qty: '1',
        unitCents: isFreeText ? '' : formatDecimal(item.unitCents),
      }}
      submitButton={{ title: 'Save part' }}
      isVisible={item !== null}
      {...sheetProps}
    >
      {form => <LineFields form={form} autoFocus={isFreeText} />}
    </FormSheet>
  );
};

export default PartSheet;
