import { useState } from 'react';
import ButtonField from './ButtonField';
import OptionSheet from './OptionSheet';

/** A labelled box that opens an OptionSheet of `options`. */
const SelectField = ({ label, options, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <ButtonField
        label={label}
        text={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value ?? null}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SelectField;
