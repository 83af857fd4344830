import { useRef, useState } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

const filterOptions = (options, searchText) => {
  const term = searchText.trim().toLowerCase();
  return options.filter(({ label, subtitle }) =>
    [label, subtitle].some(text => text?.toLowerCase().includes(term)),
  );
};

/**
 * A menu or, given `value`, a single choice. An option is `{ value, label, subtitle, icon, isDestructive, isDisabled, onPress }`.
 * `onSelect(value)` and the option's `onPress` run after the sheet has closed, so they may open another modal.
 */
const OptionSheet = ({ options, value, onSelect, onClose, ...sheetProps }) => {
  const [searchText, setSearchText] = useState('');
  const chosenOptionRef = useRef(null);
  const matchingOptions = filterOptions(options, searchText);
  const isChoice = value !== undefined;

  const chooseOption = option => {
    chosenOptionRef.current = option;
    onClose();
  };

  const handleClosed = () => {
    const option = chosenOptionRef.current;
    chosenOptionRef.current = null;
    setSearchText('');
    if (option) {
      option.onPress?.();
      onSelect?.(option.value);
    }
  };

  const renderOption = option => {
    const isSelected = isChoice && option.value === value;
    return (
      <ListRow
        key={option.value ?? option.label}
        icon={option.icon}
        title={option.label}
        titleVariant={isSelected ? 'bodyStrong' : 'body'}
        subtitle={option.subtitle}
        trailing={isSelected && <Icon name="check" color="link" />}
        hasChevron={false}
        isDisabled={option.isDisabled}
        onPress={() => chooseOption(option)}
        {...(option.isDestructive && {
          iconColor: 'danger',
          titleColor: 'danger',
        })}
        {...(isChoice && { role: 'radio', 'aria-checked': isSelected })}
      />
    );
  };

  return (
    <Sheet
      toolbar={
        options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
          <SearchField value={searchText} onChange={setSearchText} />
        )
      }
      footer={<Button title="Cancel" variant="secondary" onPress={onClose} />}
      closeButton={null}
      onClose={onClose}
      onClosed={handleClosed}
      {...sheetProps}
    >
      {matchingOptions.length > 0 ? (
        <View>{matchingOptions.map(renderOption)}</View>
      ) : (
        <AppText color="muted">
          {searchText
            ? 'No matches. Try another word.'
            : 'Nothing to choose from.'}
        </AppText>
      )}
    </Sheet>
  );
};

export default OptionSheet;
