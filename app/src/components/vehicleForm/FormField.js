import TextField from '../inputs/TextField.js';
import { getLineInputProps } from './inputProps.js';

/** A single-line field of `form`, which comes from useVehicleForm. */
const FormField = ({ form, field, ...textFieldProps }) => (
  <TextField {...getLineInputProps(form, field)} {...textFieldProps} />
);

export default FormField;
