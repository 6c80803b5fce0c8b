import Card from '../../components/display/Card.js';
import SwitchRow from '../../components/inputs/SwitchRow.js';
import FormLayout from '../../components/layout/FormLayout.js';
import UnsavedChangesGuard from '../../components/overlays/UnsavedChangesGuard.js';
import ConditionFields from '../../components/vehicleForm/ConditionFields.js';
import DescriptionFields from '../../components/vehicleForm/DescriptionFields.js';
import FieldRow from '../../components/vehicleForm/FieldRow.js';
import FormField from '../../components/vehicleForm/FormField.js';
import IdentifierNotices from '../../components/vehicleForm/IdentifierNotices.js';
import MakeModelFields from '../../components/vehicleForm/MakeModelFields.js';
import SaveBar from '../../components/vehicleForm/SaveBar.js';
import StatusFields from '../../components/vehicleForm/StatusFields.js';
import ScannableField from './ScannableField.js';
import { useVehicleEdit } from './useVehicleEdit.js';

const NOTES_MISSING_REASON = 'These notes are not on this device. Connect to edit them.';

const EditVehicleForm = ({ vehicle }) => {
  const { form, hasChanges, mileageAdvice } = useVehicleEdit(vehicle);
  const { values, attachScrollView } = form;

  return (
    <FormLayout ref={attachScrollView} footer={<SaveBar form={form} />}>
      <Card title="Identity">
        <FieldRow>
          <ScannableField form={form} field="vrm" scanKind="plate" />
          <FormField form={form} field="lastSix" disabledReason={values.vin && 'From the VIN'} />
        </FieldRow>
        <ScannableField form={form} field="vin" scanKind="vin" />
        <IdentifierNotices conflicts={form.conflicts} />
        <SwitchRow
          title="New car"
          value={values.isNew}
          onValueChange={(isNew) => form.setValue('isNew', isNew)}
        />
      </Card>
      <Card title="Details">
        <MakeModelFields form={form} />
        <DescriptionFields form={form} />
        <StatusFields form={form} />
      </Card>
      <Card title="Condition and key">
        <ConditionFields
          form={form}
          motMileage={vehicle.motMileage}
          mileageAdvice={mileageAdvice}
          notesDisabledReason={vehicle.areNotesMissing && NOTES_MISSING_REASON}
        />
      </Card>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </FormLayout>
  );
};

export default EditVehicleForm;
