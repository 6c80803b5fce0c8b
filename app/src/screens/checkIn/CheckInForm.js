import { useState } from 'react';

import Button from '../../components/buttons/Button.js';
import Card from '../../components/display/Card.js';
import FormLayout from '../../components/layout/FormLayout.js';
import HeaderAction from '../../components/layout/HeaderAction.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import ConfirmDialog from '../../components/overlays/ConfirmDialog.js';
import ConditionFields from '../../components/vehicleForm/ConditionFields.js';
import SaveBar from '../../components/vehicleForm/SaveBar.js';
import { getLookupFields, isDraftEmpty } from '../../forms/checkInDraft.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import DraftNotice from './DraftNotice.js';
import DraftPhotos from './DraftPhotos.js';
import IdentityCard from './IdentityCard.js';
import { useCheckIn } from './useCheckIn.js';

/** The form of one check-in. It calls `onRestart` when it must be replaced by an empty one. */
const CheckInForm = ({ onSaved, onRestart }) => {
  const { isPhone } = useBreakpoint();
  const checkIn = useCheckIn({ onSaved });
  const { draft, form, isPhotoPending, clearDraft } = checkIn;
  const { attachScrollView } = form;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const askToDiscard = () => setIsDiscarding(true);

  const discardDraft = () => {
    clearDraft();
    onRestart();
  };

  const discardAction = !isDraftEmpty(draft) && (
    <HeaderAction icon="delete-outline" label="Clear form" onPress={askToDiscard} />
  );
  const saveAnotherButton = (
    <Button
      label="Save and check in another"
      variant="outline"
      disabled={isPhotoPending}
      onPress={() => form.save(onRestart)}
    />
  );
  const footer = (
    <SaveBar form={form} disabled={isPhotoPending}>
      {!isPhone && saveAnotherButton}
    </SaveBar>
  );

  return (
    <ScreenFrame title="Check in" leading="close" actions={discardAction}>
      <FormLayout ref={attachScrollView} footer={footer}>
        <DraftNotice checkIn={checkIn} onDiscard={askToDiscard} />
        <IdentityCard checkIn={checkIn} />
        <Card>
          <ConditionFields form={form} motMileage={getLookupFields(draft)?.motMileage} />
          <DraftPhotos checkIn={checkIn} />
        </Card>
        {isPhone && saveAnotherButton}
      </FormLayout>
      <ConfirmDialog
        visible={isDiscarding}
        title="Discard this check-in?"
        message="Its details and photos will be removed from this device."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={discardDraft}
        onCancel={() => setIsDiscarding(false)}
      />
    </ScreenFrame>
  );
};

export default CheckInForm;
