import { useAction } from '../../hooks/useAction.js';
import { useServerRequest } from '../../hooks/useServerRequest.js';
import { showToast } from '../../utils/toast.js';

const describeChange = ({ displayName }, { state }) => {
  if (state === 'suspended') return `${displayName} is suspended`;
  if (state === 'active') return `${displayName} is reinstated`;
  return `Changes to ${displayName} saved`;
};

/** An action that takes any of `role`, `trades` and `state`. */
export const useMemberUpdate = (member, { onSaved }) => {
  const { request } = useServerRequest();

  return useAction(async (changes) => {
    await request({ method: 'patch', url: `/members/${member.id}`, data: changes });
    onSaved();
    showToast(describeChange(member, changes));
  });
};
