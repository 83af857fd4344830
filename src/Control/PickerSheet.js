import { useState } from 'react';
import Button from './Button';
import Sheet from './Sheet';

/** A sheet around an inline picker, `children(draft, setDraft)`. Done passes the draft to `onChange`. */
const PickerSheet = ({
  isVisible,
  title,
  value,
  onChange,
  onClose,
  children,
}) => {
  const [editedValue, setEditedValue] = useState(null);
  const draft = editedValue ?? value;

  const handleDone = () => {
    onClose();
    onChange(draft);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isDraggable={false}
      onClose={onClose}
      onClosed={() => setEditedValue(null)}
      footer={
        <Button title="Done" isDisabled={draft === ''} onPress={handleDone} />
      }
    >
      {children(draft, setEditedValue)}
    </Sheet>
  );
};

export default PickerSheet;
