import FormField from '../../components/vehicleForm/FormField.js';
import PlateScanButton from '../../components/vehicleForm/PlateScanButton.js';

/** Has a camera button only while it is empty, so that a slow reading never replaces typed text. */
const ScannableField = ({ form, field, scanKind }) => {
  const scanButton = form.values[field] === '' && (
    <PlateScanButton
      kind={scanKind}
      onRead={(text) => form.setValue(field, text)}
      onFailure={() => form.focusField(field)}
    />
  );

  return <FormField form={form} field={field} suffix={scanButton} />;
};

export default ScannableField;
