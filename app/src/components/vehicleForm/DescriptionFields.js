import { DESCRIPTION_FIELDS } from '../../forms/formValues.js';
import FieldRow from './FieldRow.js';
import FormField from './FormField.js';

const DescriptionFields = ({ form }) => (
  <FieldRow>
    {DESCRIPTION_FIELDS.map((field) => (
      <FormField key={field} form={form} field={field} />
    ))}
  </FieldRow>
);

export default DescriptionFields;
