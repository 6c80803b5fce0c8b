import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { joinRequestSchema, workspaceCreationSchema } from '@keyrail/domain/schemas/requests';

import { useAction } from '../../hooks/useAction.js';
import { useLogoSave } from '../../hooks/useLogoSave.js';
import { useServerRequest } from '../../hooks/useServerRequest.js';
import { showErrorToast, showToast } from '../../utils/toast.js';

// Each action changes the session's status, and the navigator then replaces the screen.

const LOGO_FAILURE_MESSAGE =
  'Your dealership is set up, but its logo wasn’t saved. Add it again in Settings.';

export const useWorkspaceSetup = () => {
  const { request } = useServerRequest();
  const saveLogo = useLogoSave();

  return useAction(async ({ logo, ...fields }) => {
    const data = parseInput(workspaceCreationSchema, fields);
    await request({ method: 'post', url: '/workspaces', data });
    if (logo) await saveLogo(logo).catch(() => showToast(LOGO_FAILURE_MESSAGE, { type: 'error' }));
  });
};

export const useJoinRequest = () => {
  const { request } = useServerRequest();

  return useAction((fields) =>
    request({ method: 'post', url: '/memberships', data: parseInput(joinRequestSchema, fields) }),
  );
};

export const useJoinWithdrawal = () => {
  const { request } = useServerRequest();

  const withdrawRequest = async () => {
    await request({ method: 'delete', url: '/memberships/me' });
    showToast('Request withdrawn');
  };
  return useAction(withdrawRequest, { onError: showErrorToast });
};
