import {
  businessFormSchema,
  isBusinessSetUp,
  toBusinessFormValues,
} from '@kelpie/rules/businessSchemas';
import { editBusiness } from '../../../API/BusinessAPI';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import Screen from '../../../Control/Screen';
import { useEditForm } from '../../../Hooks/useEditForm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import BusinessFields from './BusinessFields';

const BusinessForm = ({ title, business }) => {
  const writeBusiness = useServerWrite(editBusiness);
  const form = useEditForm({
    schema: businessFormSchema,
    defaultValues: toBusinessFormValues(business),
    writeChanges: writeBusiness,
    successMessage: 'Business settings saved',
  });

  return (
    <Screen
      title={title}
      footer={<Button title="Save" onPress={form.submitChanges} />}
    >
      {!isBusinessSetUp(business) && (
        <Banner
          isInline
          tone="brand"
          icon="hand-wave-outline"
          title="Welcome to Kelpie"
          message="Start with the details for your emails and invoices. Then add your team in Profile, under Users."
        />
      )}
      <BusinessFields control={form.control} />
    </Screen>
  );
};

export default BusinessForm;
