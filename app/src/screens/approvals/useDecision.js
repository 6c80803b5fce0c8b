import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { decisionSchema } from '@keyrail/domain/schemas/requests';

import { useAction } from '../../hooks/useAction.js';
import { useServerRequest } from '../../hooks/useServerRequest.js';
import { showToast } from '../../utils/toast.js';
import { getApprovalTexts } from './approvalTexts.js';

/** An action that decides `approval`. It takes the input of decisionSchema. */
export const useDecision = (approval, { onDecided, onError }) => {
  const { request } = useServerRequest();

  const decideApproval = async (decision) => {
    const data = parseInput(decisionSchema, decision);
    await request({ method: 'post', url: `/approvals/${approval.id}/decision`, data });
    onDecided?.();
    showToast(getApprovalTexts(approval)[data.state]);
  };
  return useAction(decideApproval, { onError });
};
