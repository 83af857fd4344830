import { MAX_LINE_COUNT, priceLine } from '@kelpie/rules/billing/lineItems';
import { useState } from 'react';
import Button from '../../../Control/Button';
import RowSection from '../../../Control/RowSection';
import LineRow from '../Items/LineRow';
import LineSheet from './LineSheet';

/** Adds, edits and removes `lines` of `{ description, qty, unitCents }`. `onChange` may return a promise. */
const LineEditor = ({ lines, onChange }) => {
  // `lines.length` while a line is being added.
  const [editedIndex, setEditedIndex] = useState(null);

  const closeSheet = () => setEditedIndex(null);

  const replaceEditedLine = async (...replacements) => {
    await onChange([
      ...lines.slice(0, editedIndex),
      ...replacements,
      ...lines.slice(editedIndex + 1),
    ]);
    closeSheet();
  };

  return (
    <>
      <RowSection
        title="Line items"
        items={lines}
        renderRow={(line, index) => (
          <LineRow
            line={priceLine(line)}
            onPress={() => setEditedIndex(index)}
          />
        )}
      />
      <Button
        title="Add line item"
        icon="plus"
        variant="secondary"
        isDisabled={lines.length >= MAX_LINE_COUNT}
        onPress={() => setEditedIndex(lines.length)}
      />
      <LineSheet
        isVisible={editedIndex !== null}
        line={lines[editedIndex]}
        onSubmit={line => replaceEditedLine(line)}
        onRemove={() => replaceEditedLine()}
        onClose={closeSheet}
      />
    </>
  );
};

export default LineEditor;
