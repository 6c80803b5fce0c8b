import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { profileUpdateSchema } from '@keyrail/domain/schemas/requests';

import { useAction } from '../../hooks/useAction.js';
import { useServerRequest } from '../../hooks/useServerRequest.js';
import { showToast } from '../../utils/toast.js';

export const useNameChange = ({ onSaved }) => {
  const { request } = useServerRequest();

  return useAction(async (displayName) => {
    const data = parseInput(profileUpdateSchema, { displayName });
    await request({ method: 'patch', url: '/me', data });
    onSaved();
    showToast('Name saved');
  });
};
