import { newCustomerSchema } from '@kelpie/rules/customers/customerSchemas';
import { useDispatch } from 'react-redux';
import { updateCustomer } from '../../API/CustomerAPI';
import Button from '../../Control/Button';
import FormField from '../../Control/FormField';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { synchronize } from '../../Controller/Sync/synchronize';
import { useFormSubmit } from '../../Hooks/useFormSubmit';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { getChangedFields } from '@kelpie/rules/getChangedFields';
import SiteFields from './Control/SiteFields';
import { CONTACT_INPUTS } from './customerInputs';

const EditCustomerScreen = ({ route }) => {
  const { customer } = route.params;
  const dispatch = useDispatch();
  const requestUpdate = useServerWrite(updateCustomer);
  const form = useSchemaForm(newCustomerSchema, customer);

  const saveCustomer = useFormSubmit(form, async values => {
    const response = await requestUpdate({
      customerId: customer.id,
      ...getChangedFields(customer, values),
    });
    if (response) {
      await dispatch(synchronize());
    }
    return response;
  });

  return (
    <Screen
      title="Edit customer"
      leading="close"
      banner={<SyncBanner />}
      footer={<Button title="Save" onPress={saveCustomer} />}
    >
      {Object.entries(CONTACT_INPUTS).map(([name, inputProps]) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          {...inputProps}
        />
      ))}
      <SiteFields
        control={form.control}
        hint="Used for new tickets. Existing tickets keep their own."
      />
    </Screen>
  );
};

export default EditCustomerScreen;
