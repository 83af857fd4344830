import {
  businessFormSchema,
  isBusinessSetUp,
  toBusinessFormValues,
} from '@kelpie/rules/business/businessSchemas';
import { useState } from 'react';
import { editBusiness } from '../../../API/BusinessAPI';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import Screen from '../../../Control/Screen';
import SyncBanner from '../../../Control/SyncBanner';
import { useFormSubmit } from '../../../Hooks/useFormSubmit';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { getChangedFields } from '@kelpie/rules/getChangedFields';
import { showSuccessToast } from '../../../Utils/toast';
import BusinessFields from './BusinessFields';

const BusinessForm = ({ title, business }) => {
  const writeBusiness = useServerWrite(editBusiness);
  const [initialBusiness] = useState(business);
  const form = useSchemaForm(
    businessFormSchema,
    toBusinessFormValues(initialBusiness),
  );

  const saveSettings = useFormSubmit(form, async values => {
    const response = await writeBusiness(
      getChangedFields(initialBusiness, values),
    );
    if (response) {
      showSuccessToast('Business settings saved');
    }
    return response;
  });

  return (
    <Screen
      title={title}
      leading="close"
      banner={<SyncBanner />}
      footer={<Button title="Save" onPress={saveSettings} />}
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
