import { useState } from 'react';
import { View } from 'react-native';

import { COLORS } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import ListRow from '../display/ListRow.js';
import EmptyState from '../feedback/EmptyState.js';
import SearchField from '../inputs/SearchField.js';
import Sheet from './Sheet.js';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

/**
 * `options` is `[{ value, label }]`, each with any other prop of ListRow. Choosing one calls
 * `onClose` and then `onSelect`. With `value` undefined, it is a menu of actions.
 */
const OptionPicker = ({ options, value, onSelect, onClose, ...sheetProps }) => {
  const [query, setQuery] = useState('');
  const isMenu = value === undefined;
  const matchingOptions = options.filter(({ label }) =>
    label.toLowerCase().includes(query.trim().toLowerCase()),
  );

  const handleClose = () => {
    setQuery('');
    onClose();
  };

  const renderOption = ({ value: optionValue, label, ...rowProps }) => (
    <ListRow
      key={String(optionValue)}
      title={label}
      {...(!isMenu && { role: 'radio', 'aria-checked': optionValue === value })}
      trailing={optionValue === value ? <Icon name="check" color={COLORS.primary} /> : null}
      onPress={() => {
        handleClose();
        onSelect(optionValue);
      }}
      {...rowProps}
    />
  );

  return (
    <Sheet
      onClose={handleClose}
      header={
        options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <SearchField placeholder="Search" value={query} onChangeText={setQuery} />
        )
      }
      {...sheetProps}
    >
      {matchingOptions.length > 0 ? (
        <View role={isMenu ? 'group' : 'radiogroup'}>{matchingOptions.map(renderOption)}</View>
      ) : (
        <EmptyState icon="search-off" title="No matches" message="Try fewer letters." />
      )}
    </Sheet>
  );
};

export default OptionPicker;
