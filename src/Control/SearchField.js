import IconButton from './IconButton';
import TextField from './TextField';

/** A search box with a clear button. `label` is its accessible name and is not drawn. */
const SearchField = ({ label = 'Search', value, onChange, ...fieldProps }) => (
  <TextField
    role="searchbox"
    aria-label={label}
    placeholder={label}
    icon="magnify"
    value={value}
    onChange={onChange}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      Boolean(value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          onPress={() => onChange('')}
        />
      )
    }
    {...fieldProps}
  />
);

export default SearchField;
