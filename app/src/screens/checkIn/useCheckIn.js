import { LIMITS } from '@keyrail/domain/constants';
import { useState } from 'react';

import { usePhotoInput } from '../../components/photos/usePhotoInput.js';
import {
  addDraftPhotos,
  buildCheckInFields,
  completeDraft,
  getDraftValues,
  isDraftEmpty,
  setDraftValue,
} from '../../forms/checkInDraft.js';
import { getCheckInFieldOrder } from '../../forms/checkInLayout.js';
import { useCheckInDraft } from '../../hooks/useCheckInDraft.js';
import { useCommands } from '../../hooks/useCommands.js';
import { CHECK_IN_DESTINATION } from '../../hooks/usePhotoCapture.js';
import { useVehicleForm } from '../../hooks/useVehicleForm.js';
import { formatPlateText } from '../../utils/plateText.js';
import { showToast } from '../../utils/toast.js';
import { useDraftLookup } from './useDraftLookup.js';

/**
 * The state of one check-in, which is the stored draft. `form.save()` calls `onSaved(vehicle)` once
 * the vehicle is queued; `form.save(callback)` calls `callback` instead.
 */
export const useCheckIn = ({ onSaved }) => {
  const { draft: storedDraft, updateDraft, clearDraft, isDraftStored } = useCheckInDraft();
  const { checkInVehicle } = useCommands();
  const draft = completeDraft(storedDraft);
  const fields = buildCheckInFields(draft);
  const [isRestored] = useState(!isDraftEmpty(draft));

  const changeDraft = (getNextDraft) =>
    updateDraft((currentDraft) => getNextDraft(completeDraft(currentDraft)));

  const photoInput = usePhotoInput({
    destination: CHECK_IN_DESTINATION,
    limit: LIMITS.photosPerCheckIn - draft.photos.length,
    onPhotos: (photos) => changeDraft((currentDraft) => addDraftPhotos(currentDraft, photos)),
  });

  const [isCapturingScan, setIsCapturingScan] = useState(false);
  const isPhotoPending = photoInput.isBusy || isCapturingScan;

  const saveDraft = async (handleSaved = onSaved) => {
    // A photo that is still being resized would join the next draft instead of this vehicle.
    if (isPhotoPending) return;
    const vehicle = await checkInVehicle(fields, draft.photos);
    clearDraft();
    showToast(`${formatPlateText(vehicle)} checked in`);
    handleSaved(vehicle);
  };

  const form = useVehicleForm({
    values: getDraftValues(draft),
    savedFields: fields,
    fieldOrder: getCheckInFieldOrder(draft.identifierKind),
    onChange: (field, text) =>
      changeDraft((currentDraft) => setDraftValue(currentDraft, field, text)),
    onSave: saveDraft,
  });
  const lookup = useDraftLookup({ draft, changeDraft, form });

  return {
    draft,
    isRestored,
    isDraftStored,
    changeDraft,
    clearDraft,
    form,
    lookup,
    photoInput,
    isPhotoPending,
    setIsCapturingScan,
  };
};
