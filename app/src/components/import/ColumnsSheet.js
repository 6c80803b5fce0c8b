import { IMPORT_FIELD_LABELS } from '@keyrail/domain/spreadsheets';
import { useState } from 'react';
import { View } from 'react-native';

import Button from '../buttons/Button.js';
import Sheet from '../overlays/Sheet.js';
import ColumnChoice from './ColumnChoice.js';

const FIELDS = Object.keys(IMPORT_FIELD_LABELS);

const buildMapping = (getColumn) =>
  Object.fromEntries(FIELDS.map((field) => [field, getColumn(field)]));

/** Gives `column` to `chosenField`, and takes it from any other field. */
const assignColumn = (mapping, chosenField, column) => ({
  ...buildMapping((field) => (mapping[field] === column ? null : mapping[field])),
  [chosenField]: column,
});

/** Edits which column fills each field. `onApply` gets every field, with null for an unused one. */
const ColumnsSheet = ({ report, onApply, onClose }) => {
  const [mapping, setMapping] = useState(() =>
    buildMapping((field) => report.mapping[field] ?? null),
  );
  const [expandedField, setExpandedField] = useState(null);

  const selectColumn = (column) => {
    setMapping(assignColumn(mapping, expandedField, column));
    setExpandedField(null);
  };

  const applyMapping = () => {
    onClose();
    onApply(mapping);
  };

  return (
    <Sheet
      title="Columns"
      subtitle="Choose the column of your file for each detail."
      footer={<Button label="Use these columns" onPress={applyMapping} />}
      onClose={onClose}
    >
      <View>
        {FIELDS.map((field) => (
          <ColumnChoice
            key={field}
            label={IMPORT_FIELD_LABELS[field]}
            columns={report.columns}
            value={mapping[field]}
            example={report.columnExamples[report.columns.indexOf(mapping[field])]}
            expanded={field === expandedField}
            onToggle={() => setExpandedField(field === expandedField ? null : field)}
            onSelect={selectColumn}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ColumnsSheet;
