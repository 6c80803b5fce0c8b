import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { useServices } from '../../context/SyncProvider.js';
import { useAction } from '../../hooks/useAction.js';
import { useServerRequest } from '../../hooks/useServerRequest.js';
import { useWorkspace } from '../../hooks/useTeam.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import { getWebAppUrl } from '../../utils/webAppUrl';

const copyText = async (text, successMessage) => {
  if (await Clipboard.setStringAsync(text)) showToast(successMessage);
  else showToast('That couldn’t be copied. Select the code and copy it.', { type: 'error' });
};

export const useInviteCode = ({ onRegenerated }) => {
  const { name, inviteCode } = useWorkspace();
  const { api } = useServices();
  const { request } = useServerRequest();

  const copyCode = () => copyText(inviteCode, 'Invite code copied');

  const shareInvitation = async () => {
    const message =
      `Join ${name} on Keyrail. Sign in with your work email in the app or at ` +
      `${getWebAppUrl(api)} and enter the invite code ${inviteCode}`;
    try {
      await Share.share({ message });
    } catch (error) {
      // A browser rejects when its share sheet is dismissed (AbortError), and when it has none.
      if (error.name === 'AbortError') return;
      await copyText(message, 'Invitation copied. Paste it into a message.');
    }
  };

  const regenerateCode = async () => {
    await request({ method: 'post', url: '/workspace/invite-code' });
    onRegenerated();
    showToast('New invite code ready');
  };
  const regeneration = useAction(regenerateCode, { onError: showErrorToast });

  return { inviteCode, copyCode, shareInvitation, regeneration };
};
