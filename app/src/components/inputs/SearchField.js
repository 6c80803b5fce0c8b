import { COLORS } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import IconButton from '../buttons/IconButton.js';
import InputBox from './InputBox.js';

/** `label` is the accessible name. Other props go to the TextInput. */
const SearchField = ({ label = 'Search', value, onChangeText, suffix, ...inputProps }) => (
  <InputBox
    role="searchbox"
    aria-label={label}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    enterKeyHint="search"
    prefix={<Icon name="search" color={COLORS.textMuted} />}
    suffix={
      value ? (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      ) : (
        suffix
      )
    }
    {...inputProps}
  />
);

export default SearchField;
