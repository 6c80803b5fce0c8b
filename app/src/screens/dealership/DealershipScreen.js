import LogoField from '../../components/brand/LogoField.js';
import Button from '../../components/buttons/Button.js';
import Card from '../../components/display/Card.js';
import TextField from '../../components/inputs/TextField.js';
import FormLayout from '../../components/layout/FormLayout.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import UnsavedChangesGuard from '../../components/overlays/UnsavedChangesGuard.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import LocationsCard from './LocationsCard.js';
import { useDealershipForm } from './useDealershipForm.js';

const DealershipScreen = () => {
  const isOffline = useIsOffline();
  const form = useDealershipForm();
  const { values, errors, hasChanges, setValue, save } = form;

  const saveButton = (
    <Button
      label="Save"
      busy={save.isBusy}
      disabled={!hasChanges}
      disabledReason={isOffline && 'Saving these settings needs a connection.'}
      onPress={save.run}
    />
  );

  return (
    <ScreenFrame title="Dealership settings" leading="back">
      <FormLayout footer={saveButton}>
        <Card title="Name and logo">
          <TextField
            label="Dealership name"
            value={values.name}
            error={errors.name}
            autoCapitalize="words"
            onChangeText={(text) => setValue('name', text)}
          />
          <LogoField
            source={values.logo?.source}
            workspaceName={values.name}
            onChange={(logo) => setValue('logo', logo)}
          />
        </Card>
        <Card title="Prep target">
          <TextField
            label="Days from arrival to ready"
            hint="The overview flags cars that take longer."
            suffix="days"
            inputMode="numeric"
            value={values.targetDaysToReady}
            error={errors.targetDaysToReady}
            onChangeText={(text) => setValue('targetDaysToReady', text)}
          />
        </Card>
        <LocationsCard form={form} />
        <UnsavedChangesGuard hasChanges={hasChanges} />
      </FormLayout>
    </ScreenFrame>
  );
};

export default DealershipScreen;
