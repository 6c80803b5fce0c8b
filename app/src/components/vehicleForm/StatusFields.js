import { FIELD_LABELS } from '@keyrail/domain/labels';

import { STATUS_FIELDS } from '../../forms/formValues.js';
import { MANUAL_STATUSES } from '../../utils/registryStatus.js';
import SelectField from '../inputs/SelectField.js';
import FieldRow from './FieldRow.js';

/** Includes `currentStatus`, which a register may have given in words of its own. */
const listOptions = (field, currentStatus) =>
  [...new Set([...MANUAL_STATUSES[field], currentStatus, ''])].map((status) => ({
    value: status,
    label: status || 'Not known',
  }));

const StatusFields = ({ form }) => (
  <FieldRow>
    {STATUS_FIELDS.map((field) => (
      <SelectField
        key={field}
        label={FIELD_LABELS[field]}
        options={listOptions(field, form.values[field])}
        value={form.values[field]}
        onChange={(status) => form.setValue(field, status)}
      />
    ))}
  </FieldRow>
);

export default StatusFields;
