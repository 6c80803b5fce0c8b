import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { workspaceUpdateSchema } from '@keyrail/domain/schemas/requests';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction.js';
import { useServerImageSource } from '../../hooks/useImageSource.js';
import { useLogoSave } from '../../hooks/useLogoSave.js';
import { useServerRequest } from '../../hooks/useServerRequest.js';
import { useWorkspace } from '../../hooks/useTeam.js';
import { showErrorToast, showToast } from '../../utils/toast.js';

const isSameValue = (first, second) => JSON.stringify(first) === JSON.stringify(second);

const useSavedValues = () => {
  const { name, locations, targetDaysToReady, logoUrl } = useWorkspace();
  const source = useServerImageSource(logoUrl);
  return {
    name,
    logo: source && { source },
    locations,
    newLocation: '',
    targetDaysToReady: String(targetDaysToReady),
  };
};

/** Holds only the edited fields, so that saving does not undo another admin's change to the rest. */
export const useDealershipForm = () => {
  const savedValues = useSavedValues();
  const { request } = useServerRequest();
  const saveLogo = useLogoSave();
  const [edits, setEdits] = useState({});
  const values = { ...savedValues, ...edits };
  const locationsWithNew = [...values.locations, values.newLocation];

  const locationAddition = useAction(() => {
    const { locations } = parseInput(workspaceUpdateSchema, { locations: locationsWithNew });
    setEdits({ ...edits, locations, newLocation: '' });
  });

  const saveEdits = async () => {
    const { logo, newLocation, ...fields } = edits;
    // A location that was typed but not yet added is saved too.
    if (newLocation?.trim()) fields.locations = locationsWithNew;
    const data = parseInput(workspaceUpdateSchema, fields);
    if (logo !== undefined) await saveLogo(logo);
    await request({ method: 'patch', url: '/workspace', data });
    // Keeps the edits if the user changed a field while the request was in flight.
    setEdits((currentEdits) => (currentEdits === edits ? {} : currentEdits));
    showToast('Dealership settings saved');
  };
  const save = useAction(saveEdits, { onError: showErrorToast });

  const setValue = (field, value) => {
    setEdits((currentEdits) => ({ ...currentEdits, [field]: value }));
    save.clearError();
    locationAddition.clearError();
  };

  return {
    values,
    errors: { ...save.fieldErrors, ...locationAddition.fieldErrors },
    hasChanges: !isSameValue(values, savedValues),
    setValue,
    addLocation: locationAddition.run,
    save,
  };
};
