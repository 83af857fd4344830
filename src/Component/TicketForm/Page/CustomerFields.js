import { Fragment, useState } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import FormField from '../../../Control/FormField';
import CustomerRow from '../../Customers/Items/CustomerRow';
import { CONTACT_INPUTS } from '../../Customers/customerInputs';
import CustomerSuggestions from '../Control/CustomerSuggestions';

/** A ticket form's `chosenCustomer`, or else the fields of a new `customer`, which suggest existing ones. */
const CustomerFields = ({ form, onChoose }) => {
  const { control, setValue, trigger, formState } = form;
  const [chosenCustomer, customer] = useWatch({
    control,
    name: ['chosenCustomer', 'customer'],
  });
  const [editedField, setEditedField] = useState(null);

  const chooseCustomer = nextCustomer => {
    setValue('chosenCustomer', nextCustomer, { shouldDirty: true });
    onChoose?.(nextCustomer, chosenCustomer);
  };

  const handleChange = field => {
    setEditedField(field);
    // An email also answers the phone field's "Enter a phone number or an email".
    if (formState.isSubmitted) {
      trigger('customer.phone');
    }
  };

  if (chosenCustomer) {
    return (
      <Card isList>
        <CustomerRow
          customer={chosenCustomer}
          trailing={
            <Button
              title="Change"
              aria-label="Change customer"
              variant="text"
              onPress={() => chooseCustomer(null)}
            />
          }
        />
      </Card>
    );
  }

  return Object.entries(CONTACT_INPUTS).map(([field, inputProps]) => (
    <Fragment key={field}>
      <FormField
        control={control}
        name={`customer.${field}`}
        autoFocus={field === 'name'}
        onChange={() => handleChange(field)}
        {...inputProps}
      />
      {editedField === field && (
        <CustomerSuggestions text={customer[field]} onChoose={chooseCustomer} />
      )}
    </Fragment>
  ));
};

export default CustomerFields;
